import { ApiError } from '@/api/api-error';
import type { ApiClient } from '@/api/request';
import { useConnectionStore } from '@/store/connection';
import { useSessionStore } from '@/store/session';

/** Wraps a client so that each request updates the connection state, and a 401 is reported. */
export function monitorApi(api: ApiClient, onUnauthorized: (token: string) => void): ApiClient {
  return {
    async send(request) {
      const { token } = useSessionStore.getState();
      try {
        const response = await api.send(request);
        useConnectionStore.setState({ isServerReachable: true });
        return response;
      } catch (error) {
        if (error instanceof ApiError) {
          useConnectionStore.setState({ isServerReachable: !error.isNetworkError });
          if (error.status === 401 && token) onUnauthorized(token);
        }
        throw error;
      }
    },
  };
}
