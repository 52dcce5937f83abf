import { buildRequest, type QueryOf } from './request';

export const listAuditEntries = (query: QueryOf<'/audit-entries'>) =>
  buildRequest('get', '/audit-entries', { query });

export const getAuditFilterOptions = (query: QueryOf<'/audit-filter-options'>) =>
  buildRequest('get', '/audit-filter-options', { query });
