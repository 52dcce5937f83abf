import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getSiteRollCall } from '@/api/roll-calls';
import type { RollCallProgress } from '@/api/schema.gen';
import { applyLocalChanges, indexLatestMarks } from '@/lib/roll-call';
import { getOccupantStatus, type Occupant, type StatusesById } from '@/lib/roster';
import { useRuntime } from '@/runtime/context';
import { useWriteQueueStore } from '@/store/write-queue';
import { RollCallEditor } from '@/sync/roll-call-editor';
import { listRollCallWrites, toLocalChanges } from '@/sync/roll-call-writes';

import { useApiQuery } from './use-api-query';
import { useFallbackPollInterval } from './use-fallback-poll-interval';

export function useSiteRollCallQuery(siteId: string) {
  return useApiQuery('rollCalls', getSiteRollCall(siteId), {
    persistence: 'keep',
    refetchIntervalMs: useFallbackPollInterval(),
  });
}

/** Returns a site's running or just ended roll call, with this phone's unsent changes applied. */
export function useRollCall(siteId: string): RollCallProgress | undefined {
  const confirmed = useSiteRollCallQuery(siteId).data?.current;
  const writes = useWriteQueueStore(
    useShallow((state) => listRollCallWrites(state.writes, siteId)),
  );
  return useMemo(
    () => writes.map(toLocalChanges).reduce(applyLocalChanges, confirmed),
    [writes, confirmed],
  );
}

/** Describes the changes to a site's roll call that the server does not have yet. */
export function useUnsentChanges(siteId: string) {
  return useWriteQueueStore(
    useShallow(({ writes }) => {
      const unsent = listRollCallWrites(writes, siteId).filter((write) => !write.isAccepted);
      return {
        hasUnsent: unsent.length > 0,
        hasFailed: unsent.some((write) => write.state === 'failed'),
        markCount: unsent.reduce(
          (sum, write) => sum + toLocalChanges(write).changes.marks.length,
          0,
        ),
      };
    }),
  );
}

export function useRollCallEditor(siteId: string): RollCallEditor {
  const runtime = useRuntime();
  return useMemo(() => new RollCallEditor(runtime, siteId), [runtime, siteId]);
}

export function useOccupantStatuses(
  occupants: Occupant[],
  { marks, startedAt }: RollCallProgress,
): StatusesById {
  return useMemo(() => {
    const latestMarks = indexLatestMarks(marks);
    const startedAtMs = Date.parse(startedAt);
    return new Map(
      occupants.map((occupant) => [
        occupant.id,
        getOccupantStatus(occupant, latestMarks.get(occupant.id), startedAtMs),
      ]),
    );
  }, [occupants, marks, startedAt]);
}
