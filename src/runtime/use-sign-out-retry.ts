import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/use-is-foreground';
import { useConnectionStore } from '@/store/connection';
import { useSessionStore } from '@/store/session';

import type { SignOutQueue } from './sign-out-queue';

const RETRY_INTERVAL_MS = 30_000;

/** Sends unsent sign-outs while the app is in the foreground and on a network. */
export function useSignOutRetry(queue: SignOutQueue): void {
  const isRestored = useSessionStore((state) => state.status !== 'restoring');
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const isActive = useIsForeground() && hasNetwork && isRestored;

  useEffect(() => {
    if (!isActive) return;
    void queue.flush();
    const timer = setInterval(() => void queue.flush(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, queue]);
}
