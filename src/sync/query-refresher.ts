import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';

import type { LiveTopic } from '@/api/schema.gen';

import { getQueryDescriptor } from './query-client';

const COOLDOWN_PER_PAGE_MS = 1_000;

function hasAnyTopic(query: Query, topics: LiveTopic[]): boolean {
  return getQueryDescriptor(query).topics.some((topic) => topics.includes(topic));
}

function countPages(query: Query): number {
  const data = query.state.data as InfiniteData<unknown> | undefined;
  return getQueryDescriptor(query).isPaged && data ? data.pages.length : 1;
}

/** A refetch requests every loaded page. Pages that are dropped meanwhile shorten the wait. */
async function waitForCooldown(query: Query): Promise<void> {
  for (let pageIndex = 0; pageIndex < countPages(query); pageIndex++) {
    await new Promise((resolve) => setTimeout(resolve, COOLDOWN_PER_PAGE_MS));
  }
}

/** Refetches visible queries by topic. A hidden query is marked stale and refetches on focus. */
export class QueryRefresher {
  private readonly cooldowns = new WeakMap<Query, Promise<void>>();
  private readonly scheduledRefetches = new WeakMap<Query, Promise<void>>();

  constructor(private readonly queryClient: QueryClient) {}

  /** Refetches at once, for a change that the user has just made. */
  refetchTopics(topics: LiveTopic[]): void {
    void this.queryClient.invalidateQueries({ predicate: (query) => hasAnyTopic(query, topics) });
  }

  /**
   * Refetches each query at an average of at most one request a second, and resolves when all of
   * them have current data. Without `topics` it applies to every query.
   */
  async scheduleRefetch(topics?: LiveTopic[]): Promise<void> {
    const queries = this.queryClient
      .getQueryCache()
      .findAll({ predicate: (query) => !topics || hasAnyTopic(query, topics) });
    await Promise.all(
      queries.map((query) => {
        if (!query.isActive()) return query.invalidate();
        const refetch = this.scheduledRefetches.get(query) ?? this.refetchAfterCooldown(query);
        this.scheduledRefetches.set(query, refetch);
        return refetch;
      }),
    );
  }

  private async refetchAfterCooldown(query: Query): Promise<void> {
    await this.cooldowns.get(query);
    // A fetch in flight may predate the change, and cancelling it would starve a slow query.
    await query.promise?.catch(() => {});
    this.scheduledRefetches.delete(query);
    this.cooldowns.set(query, waitForCooldown(query));
    await this.queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  }
}
