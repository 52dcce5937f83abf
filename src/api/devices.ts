import { buildRequest, type QueryOf } from './request';
import type { DeviceLogin } from './schema.gen';

export const listDeviceHealth = (query: QueryOf<'/device-health'>) =>
  buildRequest('get', '/device-health', { query });

export const setDeviceLogin = (doorId: string, body: DeviceLogin) =>
  buildRequest('put', '/doors/{id}/device-login', { pathParams: { id: doorId }, body });

export const listPersonTerminals = (personId: string) =>
  buildRequest('get', '/people/{id}/terminals', { pathParams: { id: personId } });
