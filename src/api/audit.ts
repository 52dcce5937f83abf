import { buildRequest, type QueryOf } from './request';

export const listAuditEntries = (query: QueryOf<'/audit-entries'>) =>
  buildRequest('get', '/audit-entries', { query });

export const listAuditEntityTypes = () => buildRequest('get', '/audit-entity-types');

export const listAuditActors = (query: QueryOf<'/audit-actors'>) =>
  buildRequest('get', '/audit-actors', { query });
