import { buildRequest, type QueryOf } from './request';
import type { AccessGroupInput } from './schema.gen';

export const listAccessGroups = (query: QueryOf<'/access-groups'> = {}) =>
  buildRequest('get', '/access-groups', { query });

export const getAccessGroup = (id: string) =>
  buildRequest('get', '/access-groups/{id}', { pathParams: { id } });

export const createAccessGroup = (body: AccessGroupInput) =>
  buildRequest('post', '/access-groups', { body });

export const updateAccessGroup = (id: string, body: AccessGroupInput) =>
  buildRequest('put', '/access-groups/{id}', { pathParams: { id }, body });

export const deleteAccessGroup = (id: string) =>
  buildRequest('delete', '/access-groups/{id}', { pathParams: { id } });
