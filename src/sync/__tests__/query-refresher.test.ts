import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '../query-client';
import { QueryRefresher } from '../query-refresher';

beforeEach(() => jest.useFakeTimers());

/** Observes an `alarms` query that reads `server.value` at once and answers after `latencyMs`. */
function observeQuery(latencyMs = 0) {
  const queryClient = createQueryClient();
  const server = { value: 0, fetchCount: 0 };
  const observer = new QueryObserver(queryClient, {
    queryKey: [{ topics: ['alarms'] }],
    queryFn() {
      server.fetchCount += 1;
      return new Promise((resolve) => setTimeout(resolve, latencyMs, server.value));
    },
  });
  const unsubscribe = observer.subscribe(() => {});
  const refresher = new QueryRefresher(queryClient);

  async function publishChanges(changeCount, intervalMs) {
    for (let index = 0; index < changeCount; index++) {
      server.value += 1;
      refresher.scheduleRefetch(['alarms']);
      await jest.advanceTimersByTimeAsync(intervalMs);
    }
  }
  const getData = () => observer.getCurrentResult().data;
  return { server, refresher, unsubscribe, publishChanges, getData };
}

test('100 changes a second cause one refetch a second', async () => {
  const { server, publishChanges } = observeQuery();

  await publishChanges(290, 10);

  expect(server.fetchCount).toBe(1 + 3);
});

test('the last change of a burst is fetched', async () => {
  const { publishChanges, getData } = observeQuery();

  await publishChanges(5, 10);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getData()).toBe(5);
});

test('a change during the first fetch is fetched afterwards', async () => {
  const { publishChanges, getData } = observeQuery(500);

  await publishChanges(1, 2_000);

  expect(getData()).toBe(1);
});

test('a slow query still gets answers during constant changes', async () => {
  const { publishChanges, getData } = observeQuery(1_500);

  await publishChanges(40, 100);

  expect(getData()).toBeGreaterThan(0);
});

test('another topic causes no refetch', async () => {
  const { server, refresher } = observeQuery();
  await jest.advanceTimersByTimeAsync(1);

  await refresher.scheduleRefetch(['people']);

  expect(server.fetchCount).toBe(1);
});

test('a hidden query is not refetched', async () => {
  const { server, unsubscribe, publishChanges } = observeQuery();
  unsubscribe();

  await publishChanges(1, 2_000);

  expect(server.fetchCount).toBe(1);
});

test('100 changes a second cost a list of 20 pages one request a second', async () => {
  const queryClient = createQueryClient();
  const refresher = new QueryRefresher(queryClient);
  const queryFn = jest.fn(() => 'page');
  new InfiniteQueryObserver(queryClient, {
    queryKey: [{ topics: ['alarms'], isPaged: true }],
    queryFn,
    getNextPageParam: () => 'cursor',
    initialData: { pages: Array(20).fill('page'), pageParams: Array(20).fill('cursor') },
    refetchOnMount: false,
  }).subscribe(() => {});

  for (let elapsedMs = 0; elapsedMs < 39_000; elapsedMs += 10) {
    refresher.scheduleRefetch(['alarms']);
    await jest.advanceTimersByTimeAsync(10);
  }

  expect(queryFn).toHaveBeenCalledTimes(40);
});
