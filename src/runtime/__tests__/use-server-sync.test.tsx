import { QueryObserver } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useConnectionStore } from '@/store/connection';
import { useSessionStore } from '@/store/session';
import { buildProfile } from '@dev/testing/build-profile';
import { FakeWebSocket } from '@dev/testing/fake-web-socket';
import { createTestRuntime, TEST_SERVER_URL } from '@dev/testing/test-runtime';

import { useServerSync } from '../use-server-sync';

const WRITE = { request: { method: 'post', path: '/doors' }, topics: [], entityId: 'door-1' };

beforeEach(() => {
  FakeWebSocket.install();
  AppState.currentState = 'active';
});

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function receiveTopics(topics) {
  await act(async () => FakeWebSocket.instances.at(-1).receiveTopics(topics));
  await advanceTime(1_000);
}

function setAppState(state) {
  AppState.currentState = state;
  return act(async () => AppState.addEventListener.mock.lastCall[1](state));
}

/** Signs in, shows one `alarms` query and completes the socket's handshake. */
async function startSync() {
  const { api, runtime } = createTestRuntime();
  api.respond('post', '/auth/login', { token: 'token' }).respond('get', '/me', buildProfile());
  await runtime.session.restore(TEST_SERVER_URL);
  await runtime.session.signIn({});
  const queryFn = jest.fn(() => 'alarms');
  const queryKey = [{ topics: ['alarms'] }];
  new QueryObserver(runtime.queryClient, { queryKey, queryFn }).subscribe(() => {});
  renderHook(() => useServerSync(runtime));
  await receiveTopics([]);
  queryFn.mockClear();
  return { api, runtime, queryFn };
}

test("a live topic refetches that topic's query", async () => {
  const { queryFn } = await startSync();

  await receiveTopics(['alarms']);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a change of sites refreshes the profile', async () => {
  const { api } = await startSync();
  api.respond('get', '/me', buildProfile('admin', []));

  await receiveTopics(['sites']);

  expect(useSessionStore.getState().profile.sites).toEqual([]);
});

test('the socket closes in the background', async () => {
  await startSync();

  await setAppState('background');

  expect(FakeWebSocket.instances[0].isClosed).toBe(true);
  expect(useConnectionStore.getState().isLive).toBe(false);
});

test('returning from the background reconnects and refetches', async () => {
  const { queryFn } = await startSync();
  await setAppState('background');

  await setAppState('active');
  await receiveTopics([]);

  expect(useConnectionStore.getState().isLive).toBe(true);
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('queued writes are sent within 5 seconds of the end of a long outage', async () => {
  const { api, runtime } = await startSync();
  api.isOffline = true;
  await act(() => runtime.writeSender.submit(WRITE));
  await advanceTime(62_000);

  api.isOffline = false;
  await advanceTime(5_000);

  expect(api.listRequests('post', '/doors')).toHaveLength(1);
});
