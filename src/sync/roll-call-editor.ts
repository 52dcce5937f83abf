import { randomUUID } from 'expo-crypto';

import { getRoster, getSiteRollCall } from '@/api/roll-calls';
import type { RollCallChanges, RollCallProgress } from '@/api/schema.gen';
import { applyLocalChanges, isIdle } from '@/lib/roll-call';
import type { Occupant } from '@/lib/roster';
import type { Runtime } from '@/runtime/runtime';
import { useWriteQueueStore } from '@/store/write-queue';

import { findCachedQuery } from './find-cached-query';
import { enqueueRollCallChanges, listRollCallWrites, toLocalChanges } from './roll-call-writes';

type RollCallStart = Pick<RollCallProgress, 'id' | 'isDrill' | 'alarmId' | 'startedAt'>;

/** Changes a site's roll call. Each method resolves once the change is stored on the phone. */
export class RollCallEditor {
  constructor(
    private readonly runtime: Pick<Runtime, 'queryClient' | 'writeSender'>,
    private readonly siteId: string,
  ) {}

  /** Joins the roll call that is running or that has the same alarm, or else starts one. */
  async startRollCall({
    isDrill,
    alarmId,
  }: Pick<RollCallStart, 'isDrill' | 'alarmId'>): Promise<void> {
    const current = this.getCurrent();
    if (alarmId && current?.alarmId === alarmId) return;
    if (current && !current.endedAt && !isIdle(current, this.getServerTimeMs())) {
      return this.enqueueChanges(current, { isDrill, alarmId });
    }
    const startedAt = this.getTimestampAfter(current?.endedAt);
    return this.enqueueChanges({ id: randomUUID(), isDrill, alarmId, startedAt }, {});
  }

  async markOccupant(occupant: Pick<Occupant, 'id' | 'lastAtMs'>, isSafe: boolean): Promise<void> {
    const current = this.requireCurrent();
    // The mark must follow every swipe and mark that the operator could see, whatever the clocks say.
    const seenTimesMs = current.marks
      .filter((mark) => mark.occupantId === occupant.id)
      .map((mark) => mark.atMs);
    const atMs = Math.max(this.getServerTimeMs(), Math.max(occupant.lastAtMs, ...seenTimesMs) + 1);
    return this.enqueueChanges(current, { marks: [{ occupantId: occupant.id, isSafe, atMs }] });
  }

  async endRollCall(): Promise<void> {
    const current = this.requireCurrent();
    return this.enqueueChanges(current, { endedAt: this.getTimestampAfter(current.startedAt) });
  }

  async resumeRollCall(): Promise<void> {
    const current = this.requireCurrent();
    return this.enqueueChanges(current, { resumedAt: this.getTimestampAfter(current.endedAt) });
  }

  private enqueueChanges(
    { id, isDrill, alarmId, startedAt }: RollCallStart,
    changes: Partial<RollCallChanges>,
  ): Promise<void> {
    return enqueueRollCallChanges(this.runtime.writeSender, {
      rollCallId: id,
      changes: { siteId: this.siteId, isDrill, alarmId, startedAt, marks: [], ...changes },
    });
  }

  private getCurrent(): RollCallProgress | undefined {
    const query = findCachedQuery(this.runtime.queryClient, getSiteRollCall(this.siteId));
    return listRollCallWrites(useWriteQueueStore.getState().writes, this.siteId)
      .map(toLocalChanges)
      .reduce(applyLocalChanges, query?.state.data?.current);
  }

  private requireCurrent(): RollCallProgress {
    const current = this.getCurrent();
    if (!current) throw new Error(`siteId ${this.siteId} has no roll call`);
    return current;
  }

  /** Phones' changes merge by time, so each corrects its clock by the time of its cached roster. */
  private getServerTimeMs(): number {
    const roster = findCachedQuery(this.runtime.queryClient, getRoster(this.siteId))?.state;
    const offsetMs = roster?.data ? Date.parse(roster.data.generatedAt) - roster.dataUpdatedAt : 0;
    return Date.now() + offsetMs;
  }

  private getTimestampAfter(timestamp: string | undefined): string {
    const earliestMs = timestamp ? Date.parse(timestamp) + 1 : 0;
    return new Date(Math.max(this.getServerTimeMs(), earliestMs)).toISOString();
  }
}
