import { getPerson, listPeople, listPersonSummaries, type PeopleFilter } from '@/api/people';

import { useApiQuery, usePagedQuery } from './use-api-query';
import { useOnlineWrite } from './use-write';

export function usePeople(filter: PeopleFilter) {
  const search = filter.search || undefined;
  return usePagedQuery(['people', 'presence'], listPeople({ ...filter, search }), {
    persistence: search ? 'never' : 'default',
    keepsPreviousData: true,
  });
}

export const usePerson = (personId: string | undefined) =>
  useApiQuery(['people', 'presence', 'shifts'], personId ? getPerson(personId) : null);

/** `submit` resolves with everyone who matches a filter, for "Select all". */
export const useListPersonSummaries = () => useOnlineWrite([], listPersonSummaries);
