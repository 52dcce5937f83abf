import { selectIsOnline, useConnectionStore } from '@/store/connection';

/** False when the phone has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}

/** True while the server pushes changes to this phone as they happen. */
export function useIsLive(): boolean {
  return useConnectionStore((state) => state.isLive);
}
