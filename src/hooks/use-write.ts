import type { ApiRequest } from '@/api/request';
import type { LiveTopic } from '@/api/schema.gen';
import { useRuntime } from '@/runtime/context';
import type { Write } from '@/store/write-queue';

import { usePendingAction } from './use-pending-action';

/**
 * For a write that may wait for a connection. `submit` resolves as `sent`, with the server's
 * answer, or as `queued`. It rejects with an `ApiError` when the server refuses the write.
 */
export function useQueuedWrite<Args extends unknown[], Response>(
  buildWrite: (...args: Args) => Write<Response>,
) {
  const { writeSender } = useRuntime();
  return usePendingAction((...args: Args) => writeSender.submit(buildWrite(...args)));
}

/**
 * For a write that needs a live answer or carries a secret. It is sent once and never stored.
 * `submit` resolves with the server's answer or rejects with an `ApiError`.
 */
export function useOnlineWrite<Args extends unknown[], Response>(
  topics: LiveTopic[],
  buildRequest: (...args: Args) => ApiRequest<Response>,
) {
  const { api, refresher } = useRuntime();
  return usePendingAction(async (...args: Args) => {
    try {
      return await api.send(buildRequest(...args));
    } finally {
      // A refusal can change data too: a blocklist stop marks the visitor as denied.
      refresher.refetchTopics(topics);
    }
  });
}
