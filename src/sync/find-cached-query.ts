import type { QueryClient } from '@tanstack/react-query';

import type { ApiRequest } from '@/api/request';

/** Returns the cached query of `request`, without subscribing to it. */
export function findCachedQuery<Response>(queryClient: QueryClient, request: ApiRequest<Response>) {
  return queryClient.getQueryCache().find<Response>({ queryKey: [{ request }], exact: false });
}
