import { buildRequest, type QueryOf } from './request';

export type DoorEventQuery = QueryOf<'/door-events'>;

export const listDoorEvents = (query: DoorEventQuery) =>
  buildRequest('get', '/door-events', { query });

export const listPeopleOnSite = (query: QueryOf<'/people-on-site'>) =>
  buildRequest('get', '/people-on-site', { query });

export const listLateArrivals = (query: QueryOf<'/late-arrivals'>) =>
  buildRequest('get', '/late-arrivals', { query });
