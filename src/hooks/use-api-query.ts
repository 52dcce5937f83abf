import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ApiError } from '@/api/api-error';
import type { ApiRequest, Page } from '@/api/request';
import type { LiveTopic } from '@/api/schema.gen';
import { useRuntime } from '@/runtime/context';
import { selectIsOnline, useConnectionStore } from '@/store/connection';
import { findCachedRow } from '@/sync/find-cached-row';
import { keepFirstPage, type Persistence, type QueryDescriptor } from '@/sync/query-client';

const UNSTORED_QUERY_LIFETIME_MS = 30 * 60_000;

interface QueryOptions {
  /** `keep` for what an emergency needs offline; `never` for searches and secrets. */
  persistence?: Persistence;
  /** Polls while the screen is focused and the app is in the foreground. */
  refetchIntervalMs?: number;
  /** Shows the previous request's data while a changed request loads, as when typing a search. */
  keepsPreviousData?: boolean;
}

interface RecordQueryOptions extends QueryOptions {
  /**
   * For `GET /things/{id}` whose response is a row of `GET /things`: uses that row from a cached
   * list while it is the newest copy, so that a record opens at once, and offline.
   */
  placeholderRowId?: string;
}

type Topics = LiveTopic | LiveTopic[];

function useCommonOptions(
  topics: Topics,
  request: ApiRequest | null,
  { persistence = 'default', refetchIntervalMs, keepsPreviousData }: QueryOptions,
  isPaged: boolean,
) {
  const descriptor: QueryDescriptor = { topics: [topics].flat(), request, persistence, isPaged };
  return {
    queryKey: [descriptor],
    enabled: request !== null,
    subscribed: useIsFocused(),
    refetchInterval: refetchIntervalMs,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    gcTime: persistence === 'never' ? UNSTORED_QUERY_LIFETIME_MS : Infinity,
  };
}

/** Fetches `request`, and again whenever one of `topics` changes. A null request fetches nothing. */
export function useApiQuery<Response>(
  topics: Topics,
  request: ApiRequest<Response> | null,
  { placeholderRowId, ...options }: RecordQueryOptions = {},
): UseQueryResult<Response, ApiError> {
  const { api, queryClient } = useRuntime();
  const query = useQuery<Response, ApiError>({
    ...useCommonOptions(topics, request, options, false),
    queryFn: () => api.send(request!),
  });
  if (!request || !placeholderRowId) return query;

  const listPath = request.path.slice(0, request.path.lastIndexOf('/'));
  const cachedRow = findCachedRow(queryClient, listPath, placeholderRowId);
  if (!cachedRow || cachedRow.dataUpdatedAt <= query.dataUpdatedAt) return query;
  return { ...query, ...cachedRow } as UseQueryResult<Response, ApiError>;
}

/** `useApiQuery` for a list that the server pages with `cursor` and `nextCursor`. */
export function usePagedQuery<Response extends Page>(
  topics: Topics,
  request: ApiRequest<Response> | null,
  options: QueryOptions = {},
) {
  const { api, queryClient } = useRuntime();
  const commonOptions = useCommonOptions(topics, request, options, true);
  const query = useInfiniteQuery<Response, ApiError, InfiniteData<Response>, QueryKey, string>({
    ...commonOptions,
    queryFn: ({ pageParam }) =>
      api.send({ ...request!, query: { ...request?.query, cursor: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor || undefined,
  });
  const pages = query.data?.pages;
  const items = useMemo(
    (): Response['items'] => pages?.flatMap((page) => page.items) ?? [],
    [pages],
  );

  /** Makes each refetch one request again. Offline the pages stay, since they cannot be reloaded. */
  function dropLaterPages() {
    const isOnline = selectIsOnline(useConnectionStore.getState());
    if (!isOnline || !query.data || query.data.pages.length === 1) return;
    queryClient.setQueryData(commonOptions.queryKey, keepFirstPage(query.data), {
      updatedAt: query.dataUpdatedAt,
    });
    // This replaces a refetch in flight, which would bring the pages back.
    void query.refetch();
  }

  return { ...query, items, firstPage: pages?.[0], dropLaterPages };
}
