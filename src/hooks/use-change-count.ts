import { useState } from 'react';

/**
 * Returns how often the identity of `value` has changed. A tab stays mounted, so a key made from
 * the count for `route.params` is what resets its state when another screen links to it.
 */
export function useChangeCount(value: unknown): number {
  const [latest, setLatest] = useState({ value, changeCount: 0 });
  if (latest.value !== value) setLatest({ value, changeCount: latest.changeCount + 1 });
  return latest.changeCount;
}
