import { buildRequest, type QueryOf } from './request';
import type { SiteInput } from './schema.gen';

export const listSites = (query: QueryOf<'/sites'> = {}) =>
  buildRequest('get', '/sites', { query });

export const getSite = (id: string) => buildRequest('get', '/sites/{id}', { pathParams: { id } });

export const createSite = (body: SiteInput) => buildRequest('post', '/sites', { body });

export const updateSite = (id: string, body: SiteInput) =>
  buildRequest('put', '/sites/{id}', { pathParams: { id }, body });

export const deleteSite = (id: string) =>
  buildRequest('delete', '/sites/{id}', { pathParams: { id } });
