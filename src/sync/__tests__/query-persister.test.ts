import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueryClient } from '../query-client';
import { QueryPersister } from '../query-persister';

const LIMITS = { maxEntryBytes: 2_000, maxTotalBytes: 3_000, maxEntryCount: 10 };
/** Two entries of this size fit in `maxTotalBytes`; three do not. */
const LARGE_TEXT = 'x'.repeat(1_000);

beforeEach(() => AsyncStorage.clear());

async function startCache(scope = 'server|user-1') {
  const queryClient = createQueryClient();
  await new QueryPersister(queryClient, LIMITS).start(scope);
  return queryClient;
}

function buildKey(path, overrides = {}) {
  return [{ topics: [], request: { path }, persistence: 'default', isPaged: false, ...overrides }];
}

async function listRestoredPaths(scope) {
  const queries = (await startCache(scope)).getQueryCache().getAll();
  return queries.map((query) => query.queryKey[0].request.path).sort();
}

test('a restart restores the data with its update time', async () => {
  (await startCache()).setQueryData(buildKey('/alarms'), { count: 2 }, { updatedAt: 1234 });

  const restarted = await startCache();

  expect(restarted.getQueryState(buildKey('/alarms'))).toMatchObject({
    data: { count: 2 },
    dataUpdatedAt: 1234,
  });
});

test("another scope's start deletes the stored queries", async () => {
  (await startCache()).setQueryData(buildKey('/alarms'), 'private');

  expect(await listRestoredPaths('server|user-2')).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a `never` query is not stored', async () => {
  (await startCache()).setQueryData(buildKey('/people', { persistence: 'never' }), 'result');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the entry limit counts bytes, not characters', async () => {
  (await startCache()).setQueryData(buildKey('/people'), '名'.repeat(1_000));

  expect(await listRestoredPaths()).toEqual([]);
});

test('the least recently updated query is evicted', async () => {
  const queryClient = await startCache();

  for (const path of ['/a', '/b', '/a', '/c']) queryClient.setQueryData(buildKey(path), LARGE_TEXT);

  expect(await listRestoredPaths()).toEqual(['/a', '/c']);
});

test('a `keep` query outlasts newer queries', async () => {
  const queryClient = await startCache();
  queryClient.setQueryData(buildKey('/roll-call', { persistence: 'keep' }), LARGE_TEXT);

  for (const path of ['/a', '/b', '/c']) queryClient.setQueryData(buildKey(path), LARGE_TEXT);

  expect(await listRestoredPaths()).toEqual(['/c', '/roll-call']);
});

test('only the first page of a paged query is stored', async () => {
  const queryKey = buildKey('/people', { isPaged: true });
  (await startCache()).setQueryData(queryKey, { pages: [1, 2], pageParams: ['', 'next'] });

  const restarted = await startCache();

  expect(restarted.getQueryData(queryKey)).toEqual({ pages: [1], pageParams: [''] });
});

test('a corrupt cache is discarded', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  (await startCache()).setQueryData(buildKey('/alarms'), 'data');
  const [storageKey] = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(storageKey, '{"queryKey":');

  expect(await listRestoredPaths()).toEqual([]);
});
