const INITIAL_DELAY_MS = 1_000;

/** Returns the delay before retry number `retryIndex + 1`: 1 second, doubling to `maxDelayMs`. */
export function getBackoffDelayMs(retryIndex: number, maxDelayMs: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** retryIndex, maxDelayMs);
}
