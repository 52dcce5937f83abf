import { buildRequest, type QueryOf } from './request';
import type { AlarmAcknowledgeInput, AlarmResolveInput } from './schema.gen';

export const listAlarms = (query: QueryOf<'/alarms'>) => buildRequest('get', '/alarms', { query });

export const getAlarm = (id: string) => buildRequest('get', '/alarms/{id}', { pathParams: { id } });

export const acknowledgeAlarm = (id: string, body: AlarmAcknowledgeInput) =>
  buildRequest('post', '/alarms/{id}/ack', { pathParams: { id }, body });

export const resolveAlarm = (id: string, body: AlarmResolveInput) =>
  buildRequest('post', '/alarms/{id}/resolve', { pathParams: { id }, body });
