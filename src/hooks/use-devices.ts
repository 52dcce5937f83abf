import { listDeviceHealth, listPersonTerminals, setDeviceLogin } from '@/api/devices';
import type { DeviceCondition } from '@/api/schema.gen';

import { useApiQuery, usePagedQuery } from './use-api-query';
import { useOnlineWrite } from './use-write';

// A heartbeat that leaves the door's state unchanged publishes no live update.
const HEALTH_POLL_INTERVAL_MS = 10_000;

export function useDeviceHealthList(siteId: string | undefined, condition?: DeviceCondition) {
  return usePagedQuery('doors', listDeviceHealth({ siteId, condition }), {
    refetchIntervalMs: HEALTH_POLL_INTERVAL_MS,
    keepsPreviousData: true,
  });
}

export function useDeviceHealth(doorId: string) {
  return useApiQuery('doors', listDeviceHealth({ doorId })).data?.items[0];
}

export function useSetDeviceLogin() {
  return useOnlineWrite(['doors'], setDeviceLogin);
}

export function usePersonTerminals(personId: string) {
  return useApiQuery('people', listPersonTerminals(personId));
}
