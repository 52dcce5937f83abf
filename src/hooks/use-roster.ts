import { useMemo } from 'react';

import { getRoster } from '@/api/roll-calls';
import { listOccupants } from '@/lib/roster';
import { useRuntime } from '@/runtime/context';
import { findCachedQuery } from '@/sync/find-cached-query';

import { useApiQuery } from './use-api-query';

const POLL_INTERVALS_MS = { standby: 30_000, rollCall: 3_000 };
/** Above this size the interval grows with the list, which bounds the use of mobile data. */
const FULL_RATE_PEOPLE_COUNT = 1_250;

/** Returns who is inside a site. It polls, because every swipe would otherwise refetch the list. */
export function useRoster(siteId: string, mode: keyof typeof POLL_INTERVALS_MS) {
  const { queryClient } = useRuntime();
  const request = getRoster(siteId);
  const peopleCount = findCachedQuery(queryClient, request)?.state.data?.people.ids.length ?? 0;
  const query = useApiQuery([], request, {
    persistence: 'keep',
    refetchIntervalMs:
      POLL_INTERVALS_MS[mode] * Math.max(1, Math.ceil(peopleCount / FULL_RATE_PEOPLE_COUNT)),
  });
  const { people, visitors, doorNames } = query.data ?? {};
  const occupants = useMemo(
    () => (people && visitors && doorNames ? listOccupants({ people, visitors, doorNames }) : []),
    [people, visitors, doorNames],
  );
  return { query, occupants };
}
