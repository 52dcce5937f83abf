import { useMemo } from 'react';

import { resolveUrl, type ApiRequest } from '@/api/request';
import { useSessionStore } from '@/store/session';

/** Returns an expo-image `source` for an image that the server gives only to signed-in users. */
export function useImageSource(request: ApiRequest | null) {
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const token = useSessionStore((state) => state.token);
  const uri = request && resolveUrl(serverUrl, request);
  return useMemo(
    () => (uri && token ? { uri, headers: { Authorization: `Bearer ${token}` } } : undefined),
    [uri, token],
  );
}
