import { useState } from 'react';

/** Wraps an asynchronous action and reports whether any call of it is still running. */
export function usePendingAction<Args extends unknown[], Result>(
  action: (...args: Args) => Promise<Result>,
) {
  const [pendingCount, setPendingCount] = useState(0);

  async function submit(...args: Args): Promise<Result> {
    setPendingCount((count) => count + 1);
    try {
      return await action(...args);
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  return { submit, isPending: pendingCount > 0 };
}
