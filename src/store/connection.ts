import { create } from 'zustand';

interface ConnectionState {
  /** The phone is on a network, which need not reach the internet. */
  hasNetwork: boolean;
  /** The latest request got a response. */
  isServerReachable: boolean;
  /** The live-update socket is open and authenticated. */
  isLive: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
  isLive: false,
}));

export function selectIsOnline(state: ConnectionState): boolean {
  return state.hasNetwork && state.isServerReachable;
}
