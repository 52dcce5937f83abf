import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Profile } from '@/api/schema.gen';

interface SessionState {
  /** `expired` is signed out by the server rather than by the user. */
  status: 'restoring' | 'signedOut' | 'expired' | 'signedIn';
  /** The server's base URL without a trailing slash, or empty until the user names one. */
  serverUrl: string;
  token: string | null;
  /** Stays in memory after sign-out, because closing screens and sheets still render with it. */
  profile: Profile | null;
  /** A random identifier of this installation. */
  deviceId: string;
}

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      status: 'restoring',
      serverUrl: '',
      token: null,
      profile: null,
      deviceId: randomUUID(),
    }),
    {
      name: 'session',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      // The token is kept in secure storage.
      partialize: ({ serverUrl, deviceId, status, profile }) => ({
        serverUrl,
        deviceId,
        profile: status === 'signedOut' || status === 'expired' ? null : profile,
      }),
    },
  ),
);
