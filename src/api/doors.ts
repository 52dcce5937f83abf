import { buildRequest, type QueryOf } from './request';
import type { DoorInput } from './schema.gen';

export const listDoors = (query: QueryOf<'/doors'> = {}) =>
  buildRequest('get', '/doors', { query });

export const getDoor = (id: string) => buildRequest('get', '/doors/{id}', { pathParams: { id } });

export const createDoor = (body: DoorInput) => buildRequest('post', '/doors', { body });

export const updateDoor = (id: string, body: DoorInput) =>
  buildRequest('put', '/doors/{id}', { pathParams: { id }, body });

export const deleteDoor = (id: string) =>
  buildRequest('delete', '/doors/{id}', { pathParams: { id } });

export const countDoorStates = (siteId?: string) =>
  buildRequest('get', '/door-state-counts', { query: { siteId } });
