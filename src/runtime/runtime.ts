import type { ApiClient } from '@/api/request';
import type { DeviceServices } from '@/services/types';
import type { QueuedWrite } from '@/store/write-queue';
import { createQueryClient } from '@/sync/query-client';
import { QueryRefresher } from '@/sync/query-refresher';
import { WriteSender } from '@/sync/write-sender';

import { monitorApi } from './monitored-api';
import { SessionManager } from './session-manager';
import { SignOutQueue } from './sign-out-queue';

interface RuntimeOptions {
  api: ApiClient;
  services: DeviceServices;
  onBackgroundWriteFailure: (write: QueuedWrite, errorMessage: string) => void;
}

/** Creates the objects that live as long as the app. */
export function createRuntime(options: RuntimeOptions) {
  const { services } = options;
  const api = monitorApi(options.api, (token) => void session.expire(token));
  const queryClient = createQueryClient();
  const signOutQueue = new SignOutQueue(options.api, services.secureStorage);
  const session: SessionManager = new SessionManager(api, services, queryClient, signOutQueue);
  const refresher = new QueryRefresher(queryClient);
  const writeSender = new WriteSender(api, refresher, options.onBackgroundWriteFailure);
  return { api, services, queryClient, session, signOutQueue, refresher, writeSender };
}

export type Runtime = ReturnType<typeof createRuntime>;
