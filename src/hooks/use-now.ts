import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the time in epoch milliseconds, updated every `intervalMs` and when the app resumes. */
export function useNow(intervalMs = 30_000): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNowMs(Date.now());
    const interval = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}
