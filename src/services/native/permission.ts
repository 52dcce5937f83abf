import type { PermissionResponse } from 'expo';

import type { PermissionService } from '../types';

/** Adapts an Expo module's permission functions. A granted permission is never requested again. */
export function createPermissionService(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionService {
  let hasRequested = false;

  return {
    // Android reports `denied` for notifications before the first request, and for a one-time
    // grant that has expired. In both cases it can still show the prompt.
    async getPermission() {
      const { status, canAskAgain } = await getResponse();
      return status === 'denied' && canAskAgain && !hasRequested ? 'undetermined' : status;
    },

    async requestPermission() {
      hasRequested = true;
      // On Android every request pauses the app, which closes the live socket.
      const current = await getResponse();
      return current.granted ? current.status : (await requestResponse()).status;
    },
  };
}
