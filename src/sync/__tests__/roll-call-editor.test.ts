import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ApiRequest } from '@/api/request';
import { getRoster, getSiteRollCall } from '@/api/roll-calls';
import type { RollCallProgress } from '@/api/schema.gen';
import { listOccupants } from '@/lib/roster';
import { loadWrites, useWriteQueueStore } from '@/store/write-queue';
import { buildRollCall, buildRoster } from '@dev/testing/build-roster';
import { createTestRuntime } from '@dev/testing/test-runtime';

import { findCachedQuery } from '../find-cached-query';
import { RollCallEditor } from '../roll-call-editor';
import { subscribeToAcceptedChanges, toLocalChanges } from '../roll-call-writes';

const SITE_ID = 'site-1';
const HOUR_MS = 3_600_000;
const ada = { id: 'ada', lastAtMs: 0 };

const listQueued = () => useWriteQueueStore.getState().writes.map(toLocalChanges);

afterEach(() => jest.useRealTimers());

async function createOfflineEditor(current?: RollCallProgress, roster = buildRoster([])) {
  const { api, runtime } = createTestRuntime();
  const cacheResponse = (request: ApiRequest, data: object) =>
    runtime.queryClient.setQueryData([{ topics: ['rollCalls'], request }], data);
  api.isOffline = true;
  await loadWrites('user-1');
  cacheResponse(getSiteRollCall(SITE_ID), { current });
  cacheResponse(getRoster(SITE_ID), roster);
  return { api, runtime, editor: new RollCallEditor(runtime, SITE_ID) };
}

test('a start, marks and an end made offline wait as one write', async () => {
  const { editor } = await createOfflineEditor();

  await editor.startRollCall({ isDrill: true });
  await editor.markOccupant(ada, true);
  await editor.markOccupant(ada, false);
  await editor.endRollCall();

  expect(listQueued()).toMatchObject([
    { changes: { isDrill: true, endedAt: expect.any(String), marks: [{ isSafe: false }] } },
  ]);
});

test('a queued mark takes under 100 bytes of storage', async () => {
  const occupants = listOccupants(buildRoster(Array(1_000).fill('Ada')));
  const { editor } = await createOfflineEditor(buildRollCall());

  for (const occupant of occupants) await editor.markOccupant(occupant, true);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await loadWrites('user-1');
  expect(listQueued().flatMap(({ changes }) => changes.marks)).toHaveLength(occupants.length);
  expect(entries.flat().join('').length / occupants.length).toBeLessThan(100);
});

test('a fire joins the running drill as an emergency', async () => {
  const { editor } = await createOfflineEditor(buildRollCall({ isDrill: true }));

  await editor.startRollCall({ isDrill: false, alarmId: 'alarm-1' });

  expect(listQueued()).toMatchObject([
    { rollCallId: 'roll-call-1', changes: { isDrill: false, alarmId: 'alarm-1' } },
  ]);
});

test('a fire does not join a forgotten roll call', async () => {
  const startedAt = new Date(Date.now() - HOUR_MS).toISOString();
  const { editor } = await createOfflineEditor(buildRollCall({ startedAt }));

  await editor.startRollCall({ isDrill: false, alarmId: 'alarm-1' });

  expect(listQueued()).toMatchObject([{ rollCallId: expect.not.stringMatching('roll-call-1') }]);
});

test('resuming cancels an end that has not been sent', async () => {
  const { editor } = await createOfflineEditor(buildRollCall());
  await editor.endRollCall();

  await editor.resumeRollCall();

  expect(listQueued()).toMatchObject([
    { changes: { endedAt: undefined, resumedAt: expect.any(String) } },
  ]);
});

test("a phone with a slow clock stamps a mark in the server's time", async () => {
  const serverTimeMs = Date.now() + HOUR_MS;
  const { editor } = await createOfflineEditor(buildRollCall(), buildRoster([], serverTimeMs));

  await editor.markOccupant(ada, true);

  expect(listQueued()[0]?.changes.marks[0]?.atMs).toBeGreaterThanOrEqual(serverTimeMs);
});

test("an undo is stamped after the other phone's mark that it undoes", async () => {
  const mark = { occupantId: ada.id, isSafe: true, atMs: Date.now() + HOUR_MS };
  const { editor } = await createOfflineEditor(buildRollCall({ marks: [mark] }));

  await editor.markOccupant(ada, false);

  expect(listQueued()[0]?.changes.marks[0]?.atMs).toBeGreaterThan(mark.atMs);
});

test('an accepted mark stays in the cache when no refetch follows', async () => {
  jest.useFakeTimers();
  const { api, runtime, editor } = await createOfflineEditor(buildRollCall());
  const unsubscribe = subscribeToAcceptedChanges(runtime.queryClient);
  api.respond('put', '/roll-calls/{id}', {}).isOffline = false;

  await editor.markOccupant(ada, true);
  await jest.runAllTimersAsync();
  unsubscribe();

  expect(listQueued()).toEqual([]);
  const query = findCachedQuery(runtime.queryClient, getSiteRollCall(SITE_ID));
  expect(query?.state.data?.current?.marks).toMatchObject([{ occupantId: ada.id, isSafe: true }]);
});
