import { millisecondsInMinute } from 'date-fns/constants';

import type { RollCallChanges, RollCallMark, RollCallProgress } from '@/api/schema.gen';

/** The server starts a new roll call, rather than joining one that has been idle for this long. */
const IDLE_TIMEOUT_MS = 30 * millisecondsInMinute;

/** Changes that this phone made to the roll call that it knows as `rollCallId`. */
export interface LocalChanges {
  rollCallId: string;
  changes: RollCallChanges;
}

export function getRollCallTitle({
  isDrill,
  alarmId,
}: Pick<RollCallProgress, 'isDrill' | 'alarmId'>): string {
  if (isDrill) return 'Drill';
  return alarmId ? 'Fire roll call' : 'Roll call';
}

/** Returns each occupant's latest mark. At equal times "not safe" wins, as it does on the server. */
export function indexLatestMarks(marks: RollCallMark[]): Map<string, RollCallMark> {
  const latestMarks = new Map<string, RollCallMark>();
  for (const mark of marks) {
    const latestAtMs = latestMarks.get(mark.occupantId)?.atMs ?? -1;
    if (mark.atMs > latestAtMs || (mark.atMs === latestAtMs && !mark.isSafe)) {
      latestMarks.set(mark.occupantId, mark);
    }
  }
  return latestMarks;
}

export function isIdle(
  { startedAt, endedAt, marks }: Pick<RollCallProgress, 'startedAt' | 'endedAt' | 'marks'>,
  nowMs: number,
): boolean {
  const lastActivityMs = marks.reduce(
    (latestMs, mark) => Math.max(latestMs, mark.atMs),
    Date.parse(endedAt ?? startedAt),
  );
  return nowMs - lastActivityMs > IDLE_TIMEOUT_MS;
}

/** Returns one request body with the effect of `earlier` followed by `later`. */
export function combineChanges(earlier: RollCallChanges, later: RollCallChanges): RollCallChanges {
  return {
    ...earlier,
    ...later,
    endedAt: resolveEndedAt(earlier.endedAt, later),
    marks: [...indexLatestMarks([...earlier.marks, ...later.marks]).values()],
  };
}

/** Returns the site's roll call as it will be once the server has this phone's changes. */
export function applyLocalChanges(
  current: RollCallProgress | undefined,
  { rollCallId, changes }: LocalChanges,
): RollCallProgress | undefined {
  if (current?.aliasIds.includes(rollCallId)) {
    return {
      ...current,
      isDrill: current.isDrill && changes.isDrill,
      alarmId: current.alarmId ?? changes.alarmId,
      endedAt: resolveEndedAt(current.endedAt, changes),
      endedByName: changes.endedAt ? undefined : current.endedByName,
      marks: current.marks.concat(changes.marks),
    };
  }
  // Unsent changes from an earlier evacuation must not hide the current one.
  if (current && isIdle(changes, Date.parse(current.startedAt))) return current;
  return { ...changes, id: rollCallId, aliasIds: [rollCallId] };
}

function resolveEndedAt(endedAt: string | undefined, changes: RollCallChanges): string | undefined {
  return changes.endedAt ?? (changes.resumedAt ? undefined : endedAt);
}
