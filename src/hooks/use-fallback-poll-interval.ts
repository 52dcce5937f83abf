import { useIsLive } from './use-connection';

const DISCONNECTED_POLL_INTERVAL_MS = 5_000;
/** Figures such as "today" and "in the last 24 hours" change without a live update. */
const CONNECTED_POLL_INTERVAL_MS = 60_000;

/** Returns how often a monitoring screen polls: quickly while the live socket is down. */
export function useFallbackPollInterval(): number {
  return useIsLive() ? CONNECTED_POLL_INTERVAL_MS : DISCONNECTED_POLL_INTERVAL_MS;
}
