import { create } from 'zustand';

import type { PermissionStatus } from '@/services/types';

/** The phone's notification permission, which `usePushRegistration` keeps current. */
export const useNotificationPermissionStore = create<{ status: PermissionStatus }>(() => ({
  status: 'undetermined',
}));
