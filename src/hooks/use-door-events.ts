import {
  listDoorEvents,
  listLateArrivals,
  listPeopleOnSite,
  type DoorEventQuery,
} from '@/api/door-events';
import type { PersonOnSite } from '@/api/schema.gen';
import { matchesSearch } from '@/lib/matches-search';

import { usePagedQuery } from './use-api-query';
import { useFallbackPollInterval } from './use-fallback-poll-interval';
import { useSearchableList } from './use-searchable-list';

export function useDoorEvents(query: DoorEventQuery) {
  return usePagedQuery('doorEvents', listDoorEvents(query), {
    refetchIntervalMs: useFallbackPollInterval(),
  });
}

export function usePeopleOnSite(siteId: string | undefined, search: string) {
  const { query, isLocalSearch } = useSearchableList('presence', {
    search,
    // The empty `search` is part of the key under which the whole list is stored.
    buildRequest: (serverSearch = '') => listPeopleOnSite({ siteId, search: serverSearch }),
    refetchIntervalMs: useFallbackPollInterval(),
  });
  const matchesPerson = ({ fullName, employeeCode = '' }: PersonOnSite) =>
    matchesSearch(`${fullName} ${employeeCode}`, search);
  return { query, items: isLocalSearch ? query.items.filter(matchesPerson) : query.items };
}

export function useLateArrivals(siteId: string | undefined) {
  // An operator receives no attendance updates, and every arrival is also a door event.
  return usePagedQuery(['doorEvents', 'attendance'], listLateArrivals({ siteId }), {
    refetchIntervalMs: useFallbackPollInterval(),
  });
}
