import {
  listDoorEvents,
  listLateArrivals,
  listPeopleOnSite,
  type DoorEventQuery,
} from '@/api/door-events';

import { usePagedQuery } from './use-api-query';
import { useFallbackPollInterval } from './use-fallback-poll-interval';

export function useDoorEvents(query: DoorEventQuery) {
  return usePagedQuery('doorEvents', listDoorEvents(query), {
    refetchIntervalMs: useFallbackPollInterval(),
  });
}

export function usePeopleOnSite(siteId: string | undefined, search: string) {
  return usePagedQuery('presence', listPeopleOnSite({ siteId, search }), {
    refetchIntervalMs: useFallbackPollInterval(),
    persistence: search ? 'never' : 'default',
    keepsPreviousData: true,
  });
}

export function useLateArrivals(siteId: string | undefined) {
  // An operator receives no attendance updates, and every arrival is also a door event.
  return usePagedQuery(['doorEvents', 'attendance'], listLateArrivals({ siteId }), {
    refetchIntervalMs: useFallbackPollInterval(),
  });
}
