import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { getQueryDescriptor, keepFirstPage } from './query-client';

const KEY_NAMESPACE = 'query:';
/** Increment when a stored response would no longer fit the API's types. */
const FORMAT_VERSION = 1;

/** Android reads at most 2 MB an entry and stores 6 MB in all, which the write queue shares. */
const DEFAULT_LIMITS = { maxEntryBytes: 1_800_000, maxTotalBytes: 3_500_000, maxEntryCount: 300 };

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

interface IndexEntry {
  queryKey: QueryKey;
  byteCount: number;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function serializeQuery(query: Query): string {
  const { isPaged, persistence } = getQueryDescriptor(query);
  let { data } = query.state;
  if (isPaged && persistence !== 'keep') data = keepFirstPage(data as InfiniteData<unknown>);
  const { queryKey, state } = query;
  return JSON.stringify({ queryKey, data, updatedAt: state.dataUpdatedAt } satisfies StoredQuery);
}

/** Mirrors the query cache in AsyncStorage, one entry a query, for one server and user. */
export class QueryPersister {
  /** The stored entries by storage key, least recently updated first. */
  private readonly index = new Map<string, IndexEntry>();
  private unsubscribe?: () => void;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly limits = DEFAULT_LIMITS,
  ) {}

  /** Restores the scope's queries, deletes those of any other scope or format, and starts saving. */
  async start(scope: string): Promise<void> {
    this.stop();
    const keyPrefix = `${KEY_NAMESPACE}v${FORMAT_VERSION}:${scope}:`;
    try {
      const keys = await this.listKeys();
      await this.removeKeys(keys.filter((key) => !key.startsWith(keyPrefix)));
      await this.restoreQueries(keys.filter((key) => key.startsWith(keyPrefix)));
    } catch (error) {
      // The cache can be fetched again, so an unreadable one must not stop the app from starting.
      console.warn('discarding the unreadable query cache', error);
      await this.clear();
    }
    this.unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      this.saveQuery(keyPrefix + event.query.queryHash, event.query).catch((error) =>
        console.warn('cannot store a query', error),
      );
    });
  }

  stop(): void {
    this.unsubscribe?.();
  }

  /** Deletes every stored query. */
  async clear(): Promise<void> {
    this.index.clear();
    await this.removeKeys(await this.listKeys());
  }

  private async listKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_NAMESPACE));
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  }

  private async restoreQueries(keys: string[]): Promise<void> {
    const entries = (await AsyncStorage.multiGet(keys))
      .flatMap(([key, json]) =>
        json
          ? [{ key, byteCount: countBytes(key + json), ...(JSON.parse(json) as StoredQuery) }]
          : [],
      )
      .sort((first, second) => first.updatedAt - second.updatedAt);
    for (const { key, byteCount, queryKey, data, updatedAt } of entries) {
      this.index.set(key, { queryKey, byteCount });
      this.queryClient.setQueryData(queryKey, data, { updatedAt });
    }
  }

  private async saveQuery(key: string, query: Query): Promise<void> {
    if (getQueryDescriptor(query).persistence === 'never') return;
    const json = serializeQuery(query);
    const byteCount = countBytes(key + json);
    // An earlier, smaller response stays stored with its own update time.
    if (byteCount > this.limits.maxEntryBytes) return;
    this.index.delete(key);
    this.index.set(key, { queryKey: query.queryKey, byteCount });
    const evictedKeys = this.evictEntries();
    // Both calls are issued before any await, so they cannot land after a later clear().
    await Promise.all([
      this.removeKeys(evictedKeys),
      this.index.has(key) && AsyncStorage.setItem(key, json),
    ]);
  }

  /** Shrinks the index to the limits and returns the storage keys that it dropped. */
  private evictEntries(): string[] {
    const entries = [...this.index];
    const isKept = (entry: IndexEntry) => getQueryDescriptor(entry).persistence === 'keep';
    const evictionOrder = [
      ...entries.filter(([, entry]) => !isKept(entry)),
      ...entries.filter(([, entry]) => isKept(entry)),
    ];
    const { maxTotalBytes, maxEntryCount } = this.limits;
    let totalBytes = entries.reduce((sum, [, entry]) => sum + entry.byteCount, 0);
    const evictedKeys = [];
    for (const [key, { queryKey, byteCount }] of evictionOrder) {
      if (totalBytes <= maxTotalBytes && this.index.size <= maxEntryCount) break;
      totalBytes -= byteCount;
      this.index.delete(key);
      this.queryClient.removeQueries({ queryKey, exact: true, type: 'inactive' });
      evictedKeys.push(key);
    }
    return evictedKeys;
  }
}
