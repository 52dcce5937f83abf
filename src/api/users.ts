import { buildRequest, type QueryOf } from './request';
import type { HostInvitationInput, OwnPhoneInput, UserInput, UserUpdate } from './schema.gen';

export type UserFilter = Pick<QueryOf<'/users'>, 'search' | 'role' | 'status'>;
export type HostCandidateFilter = Pick<QueryOf<'/host-candidates'>, 'search' | 'siteId'>;

export const listUsers = (query: UserFilter) => buildRequest('get', '/users', { query });

export const getUser = (id: string) => buildRequest('get', '/users/{id}', { pathParams: { id } });

export const createUser = (body: UserInput) => buildRequest('post', '/users', { body });

export const updateUser = (id: string, body: UserUpdate) =>
  buildRequest('put', '/users/{id}', { pathParams: { id }, body });

export const deactivateUser = (id: string) =>
  buildRequest('post', '/users/{id}/deactivate', { pathParams: { id } });

export const reactivateUser = (id: string) =>
  buildRequest('post', '/users/{id}/reactivate', { pathParams: { id } });

export const issuePasswordLink = (id: string) =>
  buildRequest('post', '/users/{id}/password-link', { pathParams: { id } });

export const listHostCandidates = (query: HostCandidateFilter) =>
  buildRequest('get', '/host-candidates', { query });

export const inviteHosts = (body: HostInvitationInput) =>
  buildRequest('post', '/host-invitations', { body });

export const updateOwnPhone = (body: OwnPhoneInput) => buildRequest('put', '/me/phone', { body });
