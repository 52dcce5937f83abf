import { buildRequest, type QueryOf } from './request';
import type { AccessGroupAssignmentInput, PersonInput, PersonUpdate } from './schema.gen';

export type PeopleFilter = QueryOf<'/person-summaries'>;

export const listPeople = (query: PeopleFilter) => buildRequest('get', '/people', { query });

export const listPersonSummaries = (query: PeopleFilter) =>
  buildRequest('get', '/person-summaries', { query });

export const getPerson = (id: string) =>
  buildRequest('get', '/people/{id}', { pathParams: { id } });

export const createPerson = (body: PersonInput) => buildRequest('post', '/people', { body });

export const updatePerson = (id: string, body: PersonUpdate) =>
  buildRequest('put', '/people/{id}', { pathParams: { id }, body });

export const deactivatePerson = (id: string) =>
  buildRequest('post', '/people/{id}/deactivate', { pathParams: { id } });

export const reactivatePerson = (id: string) =>
  buildRequest('post', '/people/{id}/reactivate', { pathParams: { id } });

export const assignAccessGroup = (body: AccessGroupAssignmentInput) =>
  buildRequest('post', '/access-group-assignments', { body });
