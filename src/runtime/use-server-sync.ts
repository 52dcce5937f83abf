import { useCallback, useEffect } from 'react';

import type { LiveTopic } from '@/api/schema.gen';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useConnectionStore } from '@/store/connection';
import { useSessionStore } from '@/store/session';
import { openLiveSocket } from '@/sync/live-socket';

import type { Runtime } from './runtime';

const PROFILE_TOPICS: LiveTopic[] = ['session', 'organisation', 'sites'];
/** The profile carries each site's current date and UTC offset, which change without a message. */
const PROFILE_REFRESH_INTERVAL_MS = 60_000;
const UNREACHABLE_PROBE_INTERVAL_MS = 5_000;

/** Keeps a signed-in app in step with its server while it is in the foreground and on a network. */
export function useServerSync({ session, refresher, writeSender }: Runtime): void {
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const token = useSessionStore((state) => (state.status === 'signedIn' ? state.token : null));
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const isServerReachable = useConnectionStore((state) => state.isServerReachable);
  const isActive = useIsForeground() && hasNetwork && token !== null;

  // A failure shows in the connection state, and the cached profile stays in use.
  const refreshProfile = useCallback(() => session.refreshProfile().catch(() => {}), [session]);

  useEffect(
    function receiveLiveUpdates() {
      if (!isActive) return;
      void refreshProfile();
      const closeSocket = openLiveSocket({
        serverUrl,
        token,
        onReady() {
          useConnectionStore.setState({ isLive: true });
          void refreshProfile();
          void refresher.scheduleRefetch();
        },
        onTopics(topics) {
          if (topics.some((topic) => PROFILE_TOPICS.includes(topic))) void refreshProfile();
          void refresher.scheduleRefetch(topics);
        },
        onDisconnect() {
          useConnectionStore.setState({ isLive: false });
          void refreshProfile();
        },
        onSessionEnd: () => void session.expire(token),
      });
      return () => {
        closeSocket();
        useConnectionStore.setState({ isLive: false });
      };
    },
    [isActive, serverUrl, token, session, refresher, refreshProfile],
  );

  useEffect(
    function pollProfile() {
      if (!isActive) return;
      const timer = setInterval(
        refreshProfile,
        isServerReachable ? PROFILE_REFRESH_INTERVAL_MS : UNREACHABLE_PROBE_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
    [isActive, isServerReachable, refreshProfile],
  );

  useEffect(
    function refetchWhenServerReturns() {
      return useConnectionStore.subscribe((state, previous) => {
        if (state.isServerReachable && !previous.isServerReachable)
          void refresher.scheduleRefetch();
      });
    },
    [refresher],
  );

  useEffect(
    function sendQueuedWrites() {
      if (isActive && isServerReachable) void writeSender.resume();
    },
    [isActive, isServerReachable, writeSender],
  );

  useEffect(() => () => writeSender.pause(), [writeSender]);
}
