import type { ApiRequest, Page } from '@/api/request';
import type { LiveTopic } from '@/api/schema.gen';

import { usePagedQuery } from './use-api-query';
import { useIsOnline } from './use-connection';

interface SearchableListOptions<Response> {
  search: string;
  /** Builds the request for the whole list when `search` is undefined. */
  buildRequest: (search?: string) => ApiRequest<Response>;
  refetchIntervalMs?: number;
}

/**
 * A paged list that the server searches. Offline, `isLocalSearch` is true and `query` holds the
 * cached list for the caller to filter, unless pages of it are missing: "No matches" could then be
 * wrong.
 */
export function useSearchableList<Response extends Page>(
  topic: LiveTopic,
  { search, buildRequest, refetchIntervalMs }: SearchableListOptions<Response>,
) {
  const isOnline = useIsOnline();
  const fullList = usePagedQuery(topic, buildRequest());
  const isServerSearch = search !== '' && (isOnline || fullList.hasNextPage);
  const query = usePagedQuery(topic, buildRequest(isServerSearch ? search : undefined), {
    refetchIntervalMs,
    persistence: isServerSearch ? 'never' : 'default',
    keepsPreviousData: isServerSearch,
  });
  return { query, isLocalSearch: search !== '' && !isServerSearch };
}
