import { buildRequest } from './request';
import type { OrganisationUpdate } from './schema.gen';

export const getOrganisation = () => buildRequest('get', '/organisation');

export const updateOrganisation = (body: OrganisationUpdate) =>
  buildRequest('put', '/organisation', { body });

export const getSetupProgress = () => buildRequest('get', '/organisation/setup');
