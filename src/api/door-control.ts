import { buildRequest } from './request';

export const unlockDoor = (id: string) =>
  buildRequest('post', '/doors/{id}/unlock', { pathParams: { id } });

export const getUnlockCommand = (id: string) =>
  buildRequest('get', '/unlock-commands/{id}', { pathParams: { id } });

export const listLockdowns = () => buildRequest('get', '/lockdowns');

export const getSiteLockdown = (id: string) =>
  buildRequest('get', '/sites/{id}/lockdown', { pathParams: { id } });

export const startLockdown = (id: string, reason: string) =>
  buildRequest('post', '/sites/{id}/lockdown', { pathParams: { id }, body: { reason } });

export const liftLockdown = (id: string) =>
  buildRequest('delete', '/sites/{id}/lockdown', { pathParams: { id } });

export const resetAntiPassback = (id: string, personId?: string) =>
  buildRequest('post', '/sites/{id}/anti-passback-reset', {
    pathParams: { id },
    body: { personId },
  });
