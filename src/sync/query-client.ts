import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';

import type { ApiRequest } from '@/api/request';
import type { LiveTopic } from '@/api/schema.gen';

/** `keep` is evicted from storage after every `default` query. `never` is not stored. */
export type Persistence = 'default' | 'keep' | 'never';

export interface QueryDescriptor {
  topics: LiveTopic[];
  request: ApiRequest | null;
  persistence: Persistence;
  isPaged: boolean;
}

export function getQueryDescriptor(query: Pick<Query, 'queryKey'>): QueryDescriptor {
  return query.queryKey[0] as QueryDescriptor;
}

export function keepFirstPage<Page>({ pages, pageParams }: InfiniteData<Page>): InfiniteData<Page> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a query fails at once rather than pausing, so no screen waits on a skeleton.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        // QueryPersister removes a query from memory when it evicts the stored copy.
        gcTime: Infinity,
      },
    },
  });
}
