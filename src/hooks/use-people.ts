import { getPerson, listPeople, listPersonSummaries, type PeopleFilter } from '@/api/people';

import { useApiQuery, usePagedQuery } from './use-api-query';
import { useQueryWithQueuedRow } from './use-pending-writes';
import { useOnlineWrite } from './use-write';

// Following the `presence` topic would refetch every loaded page on each swipe at a busy site.
const PRESENCE_REFETCH_INTERVAL_MS = 30_000;

export function usePeople(filter: PeopleFilter) {
  const search = filter.search || undefined;
  return usePagedQuery('people', listPeople({ ...filter, search }), {
    persistence: search ? 'never' : 'default',
    keepsPreviousData: true,
    refetchIntervalMs: PRESENCE_REFETCH_INTERVAL_MS,
  });
}

/** Returns the person as their queued writes will leave them. Without `personId` it fetches nothing. */
export function usePerson(personId: string | undefined) {
  const query = useApiQuery(
    ['people', 'presence', 'shifts'],
    personId ? getPerson(personId) : null,
    {
      placeholderRowId: personId,
    },
  );
  return useQueryWithQueuedRow('Person', personId, query);
}

/** `submit` resolves with everyone who matches a filter, for "Select all". */
export const useListPersonSummaries = () => useOnlineWrite([], listPersonSummaries);
