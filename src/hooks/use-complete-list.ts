import { useEffect } from 'react';

import type { ApiRequest, Page } from '@/api/request';
import type { LiveTopic } from '@/api/schema.gen';

import { usePagedQuery } from './use-api-query';

const MAX_PAGE_SIZE = 500;

/** Fetches every page of a short list, so that all of it can be searched on the phone. */
export function useCompleteList<Response extends Page>(
  topics: LiveTopic | LiveTopic[],
  request: ApiRequest<Response>,
) {
  const query = usePagedQuery<Response>(topics, {
    ...request,
    query: { ...request.query, limit: MAX_PAGE_SIZE },
  });
  const { fetchNextPage, data } = query;
  const shouldFetchNextPage = query.hasNextPage && !query.isFetching && !query.error;

  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetchNextPage, fetchNextPage, data]);

  return { ...query, dropLaterPages: undefined };
}
