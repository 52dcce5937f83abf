import { buildRequest, type QueryOf } from './request';
import type { RollCallChanges } from './schema.gen';

export const getRoster = (id: string) =>
  buildRequest('get', '/sites/{id}/roster', { pathParams: { id } });

export const getSiteRollCall = (id: string) =>
  buildRequest('get', '/sites/{id}/roll-call', { pathParams: { id } });

export const listRollCalls = (query: QueryOf<'/roll-calls'>) =>
  buildRequest('get', '/roll-calls', { query });

export const getRollCall = (id: string) =>
  buildRequest('get', '/roll-calls/{id}', { pathParams: { id } });

export const mergeRollCall = (id: string, body: RollCallChanges) =>
  buildRequest('put', '/roll-calls/{id}', { pathParams: { id }, body });

export const listRollCallEntries = (id: string) =>
  buildRequest('get', '/roll-calls/{id}/entries', { pathParams: { id } });

export const exportRollCall = (id: string) =>
  buildRequest('get', '/roll-calls/{id}/csv', { pathParams: { id } });

export const getRollCallPrintout = (id: string) =>
  buildRequest('get', '/roll-calls/{id}/printout', { pathParams: { id } });
