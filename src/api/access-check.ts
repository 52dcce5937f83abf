import { buildRequest, type QueryOf } from './request';

export const checkAccess = (query: QueryOf<'/access-check'>) =>
  buildRequest('get', '/access-check', { query });
