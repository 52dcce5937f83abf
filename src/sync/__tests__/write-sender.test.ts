import AsyncStorage from '@react-native-async-storage/async-storage';

import { createNetworkError } from '@/api/api-error';
import { loadWrites, useWriteQueueStore } from '@/store/write-queue';
import { FakeApi } from '@dev/fakeApi';
import { createTestRuntime, terminateApp } from '@dev/testing/test-runtime';

const ALL_RETRIES_MS = 120_000;
const SERVER_ERROR = { status: 500, message: 'The server is having trouble.' };
const INVALID_NAME = { status: 422, message: 'Check the form.', fieldErrors: { name: 'Taken.' } };

beforeEach(() => jest.useFakeTimers());

async function startSender({ isOffline = false, scope = 'server|user-1' } = {}) {
  const api = new FakeApi().setRows('/doors', [{ id: 'door-1' }, { id: 'door-2' }]);
  api.isOffline = isOffline;
  const onBackgroundWriteFailure = jest.fn();
  const { runtime } = createTestRuntime({ api, onBackgroundWriteFailure });
  await loadWrites(scope);

  async function reconnect() {
    api.isOffline = false;
    await runtime.writeSender.resume();
  }
  return { api, sender: runtime.writeSender, onBackgroundWriteFailure, reconnect };
}

function buildCreate(id, overrides = {}) {
  const request = { method: 'post', path: '/doors', body: { id } };
  return { request, topics: ['doors'], label: `Add ${id}`, entityId: id, ...overrides };
}

function buildEdit(version, id = 'door-1') {
  const request = { method: 'put', path: '/doors/{id}', pathParams: { id }, body: { version } };
  return { request, topics: ['doors'], label: `Edit ${id}`, entityId: id };
}

const listStates = () => useWriteQueueStore.getState().writes.map((write) => write.state);
const listSentIds = (api) => api.requests.map((request) => request.body.id);
const listSentVersions = (api) => api.requests.map((request) => request.body.version);

describe('online', () => {
  test("a write resolves with the server's answer", async () => {
    const { sender } = await startSender();

    const result = await sender.submit(buildCreate('a'));

    expect(result).toEqual({ status: 'sent', data: { id: 'a' } });
    expect(listStates()).toEqual([]);
  });

  test('a refusal rejects with its field errors and leaves nothing queued', async () => {
    const { api, sender } = await startSender();
    api.refuse('post', '/doors', INVALID_NAME);

    await expect(sender.submit(buildCreate('a'))).rejects.toMatchObject(INVALID_NAME);

    expect(listStates()).toEqual([]);
  });

  test('concurrent writes each get their own answer', async () => {
    const { sender } = await startSender();

    const results = await Promise.all(['a', 'b'].map((id) => sender.submit(buildCreate(id))));

    expect(results.map((result) => result.data.id)).toEqual(['a', 'b']);
  });

  test('a write does not overtake one that is waiting to be retried', async () => {
    const { api, sender } = await startSender();
    api.refuse('post', '/doors', SERVER_ERROR);
    await sender.submit(buildCreate('a'));

    const result = await sender.submit(buildEdit(1));

    expect(result.status).toBe('queued');
    expect(api.listRequests('put', '/doors/{id}')).toEqual([]);
  });
});

describe('offline', () => {
  test('a write resolves as queued, with its warning', async () => {
    const { sender } = await startSender({ isOffline: true });

    const result = await sender.submit(buildCreate('a', { queuedWarning: 'It still works.' }));

    expect(result).toEqual({ status: 'queued', warning: 'It still works.' });
  });

  test('writes survive a restart and replay in order', async () => {
    const expectedIds = Array.from({ length: 12 }, (_, index) => `new-${index}`);
    const { sender } = await startSender({ isOffline: true });
    for (const id of expectedIds) await sender.submit(buildCreate(id));
    await terminateApp();
    const { api, reconnect } = await startSender();

    await reconnect();

    expect(listSentIds(api)).toEqual(expectedIds);
  });

  test('a replayed write is not sent again after a restart', async () => {
    const firstRun = await startSender({ isOffline: true });
    await firstRun.sender.submit(buildCreate('a'));
    await firstRun.reconnect();
    await terminateApp();
    const { api, reconnect } = await startSender();

    await reconnect();

    expect(api.requests).toEqual([]);
  });

  test('a write that cannot be stored is not reported as queued', async () => {
    const { sender } = await startSender({ isOffline: true });
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(sender.submit(buildCreate('a'))).rejects.toMatchObject({ code: 'storageFull' });
  });
});

describe('retries', () => {
  test('every attempt carries the same idempotency key', async () => {
    const { api, sender } = await startSender();
    api.respond('post', '/doors', () => Promise.reject(createNetworkError()));
    await sender.submit(buildCreate('a'));

    await sender.resume();

    const [firstKey, secondKey] = api.requests.map((request) => request.idempotencyKey);
    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  test.each([0, 401, 429])('status %i keeps the write queued', async (status) => {
    const { api, sender } = await startSender();
    api.refuse('post', '/doors', { status, message: 'Not now.' });
    await sender.submit(buildCreate('a'));

    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

    expect(listStates()).toEqual(['queued']);
  });

  test('a 5xx is retried three times, then fails', async () => {
    const { api, sender } = await startSender();
    api.refuse('post', '/doors', SERVER_ERROR);
    await sender.submit(buildCreate('a'));

    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

    expect(api.requests).toHaveLength(4);
    expect(listStates()).toEqual(['failed']);
  });

  test('a failed write does not hold back another record', async () => {
    const { api, sender } = await startSender();
    api.refuse('post', '/doors', SERVER_ERROR);
    await sender.submit(buildCreate('a'));
    await sender.submit(buildEdit(1));

    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

    expect(api.listRequests('put', '/doors/{id}')).toHaveLength(1);
  });

  test("a failed record's child waits, and is sent again after it", async () => {
    const { api, sender } = await startSender();
    api.refuse('post', '/doors', SERVER_ERROR);
    await sender.submit(buildCreate('parent'));
    await sender.submit(buildCreate('child', { parentId: 'parent' }));
    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
    api.respond('post', '/doors', {});

    await sender.resend(useWriteQueueStore.getState().writes[1]);

    expect(listSentIds(api).slice(4)).toEqual(['parent', 'child']);
  });

  test.each([403, 404, 409, 422])('status %i on replay drops and reports it', async (status) => {
    const { api, sender, reconnect, onBackgroundWriteFailure } = await startSender({
      isOffline: true,
    });
    api.refuse('post', '/doors', { status, message: 'Not allowed.' });
    await sender.submit(buildCreate('a'));

    await reconnect();
    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

    expect(api.requests).toHaveLength(1);
    expect(onBackgroundWriteFailure).toHaveBeenCalledWith(expect.anything(), 'Not allowed.');
  });

  test('a refusal is cleared when the user repeats the action successfully', async () => {
    const { api, sender, reconnect } = await startSender({ isOffline: true });
    api.refuse('put', '/doors/{id}', { status: 409, message: 'Someone else changed it.' });
    await sender.submit(buildEdit(3));
    await reconnect();
    api.respond('put', '/doors/{id}', {});

    await sender.submit(buildEdit(4));

    expect(listStates()).toEqual([]);
  });
});

describe('record versions', () => {
  test('queued edits of one record follow each other', async () => {
    const { api, sender, reconnect } = await startSender({ isOffline: true });
    for (let count = 0; count < 3; count++) await sender.submit(buildEdit(3));

    await reconnect();

    expect(listSentVersions(api)).toEqual([3, 4, 5]);
  });

  test("another record's edit keeps its version", async () => {
    const { api, sender, reconnect } = await startSender({ isOffline: true });
    await sender.submit(buildEdit(3, 'door-1'));
    await sender.submit(buildEdit(3, 'door-2'));

    await reconnect();

    expect(listSentVersions(api)).toEqual([3, 3]);
  });

  test("an edit behind a conflict does not overwrite the other user's change", async () => {
    const { api, sender, reconnect } = await startSender({ isOffline: true });
    api.refuse('put', '/doors/{id}', { status: 409, message: 'Someone else changed it.' });
    await sender.submit(buildEdit(3));
    await sender.submit(buildEdit(3));

    await reconnect();

    expect(listSentVersions(api)).toEqual([3, 3]);
  });

  test('an editor that was open during the replay does not conflict with it', async () => {
    const { api, sender, reconnect } = await startSender({ isOffline: true });
    await sender.submit(buildEdit(3));
    await reconnect();

    await sender.submit(buildEdit(3));

    expect(listSentVersions(api)).toEqual([3, 4]);
  });
});
