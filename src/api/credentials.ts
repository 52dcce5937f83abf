import { buildRequest } from './request';
import type { CredentialInput } from './schema.gen';

export type CredentialAction = 'suspend' | 'reactivate' | 'revoke';

export const enrolCredential = (personId: string, body: CredentialInput) =>
  buildRequest('post', '/people/{id}/credentials', { pathParams: { id: personId }, body });

export const generatePin = (personId: string) => enrolCredential(personId, { kind: 'pin' });

export const changeCredentialStatus = (id: string, action: CredentialAction) =>
  buildRequest('post', `/credentials/{id}/${action}`, { pathParams: { id } });
