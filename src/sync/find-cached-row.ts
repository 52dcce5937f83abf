import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';

import type { Page } from '@/api/request';

import { getQueryDescriptor } from './query-client';

type RowPage = Page<{ id: string }>;

function listRows(query: Query): RowPage['items'] {
  const { data } = query.state;
  if (!data) return [];
  if (!getQueryDescriptor(query).isPaged) return (data as RowPage).items;
  return (data as InfiniteData<RowPage>).pages.flatMap((page) => page.items);
}

/** Returns the newest copy of a row among the cached responses of the list at `listPath`. */
export function findCachedRow(queryClient: QueryClient, listPath: string, rowId: string) {
  const listQueries = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => getQueryDescriptor(query).request?.path === listPath })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  for (const query of listQueries) {
    const data = listRows(query).find((row) => row.id === rowId);
    if (data) return { data, dataUpdatedAt: query.state.dataUpdatedAt };
  }
  return undefined;
}
