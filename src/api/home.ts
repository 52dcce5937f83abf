import { buildRequest } from './request';

export const getHomeSummary = (siteId: string) =>
  buildRequest('get', '/home', { query: { siteId } });
