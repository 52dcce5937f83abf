import AsyncStorage from '@react-native-async-storage/async-storage';

import { getProfile } from '@/api/auth';
import { useSessionStore } from '@/store/session';
import { useWriteQueueStore } from '@/store/write-queue';
import { buildProfile } from '@dev/testing/build-profile';
import { createTestRuntime, terminateApp, TEST_SERVER_URL } from '@dev/testing/test-runtime';

const QUERY_KEY = [{ topics: ['alarms'], request: { path: '/alarms' }, persistence: 'default' }];
const WRITE = { request: { method: 'post', path: '/doors' }, topics: [], entityId: 'door-1' };

async function startApp(services) {
  const app = createTestRuntime({ services });
  await app.runtime.session.restore(TEST_SERVER_URL);
  return { ...app.runtime, api: app.api, monitoredApi: app.runtime.api, device: app.device };
}

async function signIn(app, role = 'operator') {
  app.api.isOffline = false;
  app.api
    .respond('post', '/auth/login', { token: `token-of-${role}` })
    .respond('get', '/me', buildProfile(role));
  await app.session.signIn({ email: `${role}@example.com`, password: 'typed-password' });
}

/** Starts a session with one cached query and one queued write. The server is then offline. */
async function startUsedSession() {
  const app = await startApp();
  await signIn(app);
  app.queryClient.setQueryData(QUERY_KEY, 'cached alarms');
  app.api.isOffline = true;
  await app.writeSender.submit(WRITE);
  return app;
}

async function restartApp({ services }) {
  await terminateApp();
  return startApp({ secureStorage: services.secureStorage });
}

async function receiveUnauthorized(app) {
  app.api.isOffline = false;
  app.api.refuse('get', '/me', { status: 401, message: 'Sign in again.' });
  await app.monitoredApi.send(getProfile()).catch(() => {});
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

const getStatus = () => useSessionStore.getState().status;
const countWrites = () => useWriteQueueStore.getState().writes.length;

test('a restart resumes the session, cache and queue without a request', async () => {
  const restarted = await restartApp(await startUsedSession());

  expect(getStatus()).toBe('signedIn');
  expect(restarted.queryClient.getQueryData(QUERY_KEY)).toBe('cached alarms');
  expect(countWrites()).toBe(1);
  expect(restarted.api.requests).toEqual([]);
});

test('the token and password stay out of unencrypted storage', async () => {
  await startUsedSession();

  expect(await readStorage()).not.toMatch(/token-of|typed-password/);
});

test('a token left in the keychain by an earlier installation is not used', async () => {
  const app = await startUsedSession();
  await AsyncStorage.clear();

  await restartApp(app);

  expect(getStatus()).toBe('signedOut');
});

test('an unreadable token starts the app signed out', async () => {
  const app = await startUsedSession();
  app.services.secureStorage.getItem = () => Promise.reject(new Error('cannot decrypt'));

  await restartApp(app);

  expect(getStatus()).toBe('signedOut');
});

test('signing out offline removes the cache, profile and token', async () => {
  const app = await startUsedSession();

  await app.session.signOut();

  expect(app.queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
  expect(await readStorage()).not.toMatch(/cached alarms|operator@example.com/);
  expect(await app.services.secureStorage.getItem('session-token')).toBeNull();
});

test('signing out offline deletes the push token', async () => {
  const app = await startUsedSession();

  await app.session.signOut();

  expect(app.device.hasDeletedPushToken).toBe(true);
});

describe('after signing out offline and restarting', () => {
  async function restartSignedOut() {
    const app = await startUsedSession();
    await app.session.signOut();
    return restartApp(app);
  }

  test('the earlier session is ended once', async () => {
    const app = await restartSignedOut();
    app.api.respond('post', '/auth/logout');

    await app.signOutQueue.flush();
    await app.signOutQueue.flush();

    expect(app.api.listRequests('post', '/auth/logout')).toMatchObject([
      { credentials: { serverUrl: TEST_SERVER_URL, token: 'token-of-operator' } },
    ]);
  });

  test("an expired session's token is deleted", async () => {
    const app = await restartSignedOut();
    app.api.refuse('post', '/auth/logout', { status: 401 });

    await app.signOutQueue.flush();

    expect(await app.services.secureStorage.getItem('unsent-sign-outs')).toBe('[]');
  });

  test("a 401 for the earlier session leaves the next user's", async () => {
    const app = await restartSignedOut();
    await signIn(app, 'hr');
    app.api.refuse('post', '/auth/logout', { status: 401 });

    await app.signOutQueue.flush();

    expect(getStatus()).toBe('signedIn');
  });
});

test('a 401 ends the session', async () => {
  const app = await startUsedSession();

  await receiveUnauthorized(app);

  expect(getStatus()).toBe('expired');
});

test("a 401 keeps the queue for the user's next session", async () => {
  const app = await startUsedSession();
  await receiveUnauthorized(app);

  await signIn(app);

  expect(countWrites()).toBe(1);
});

test("a late 401 for an earlier session's token leaves the current session", async () => {
  const app = await startUsedSession();
  await signIn(app, 'hr');

  await app.session.expire('token-of-operator');

  expect(getStatus()).toBe('signedIn');
});

test('another user gets neither the cache nor the queue', async () => {
  const app = await startUsedSession();
  await receiveUnauthorized(app);

  await signIn(app, 'hr');

  expect(app.queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
  expect(countWrites()).toBe(0);
});

test('the same user ID on another server does not get the queue', async () => {
  const app = await startUsedSession();
  app.api.isOffline = false;
  app.api.respond('get', '/healthz');
  await app.session.changeServer('https://other.test');

  await signIn(app);

  expect(countWrites()).toBe(0);
});

test('a server that does not answer is not adopted', async () => {
  const app = await startApp();

  await expect(app.session.changeServer('https://typo.test')).rejects.toThrow('No Lintel server');

  expect(useSessionStore.getState().serverUrl).toBe(TEST_SERVER_URL);
});

test.each([
  ['a role change', buildProfile('operator').sites, 'host'],
  ['the loss of a site', [], 'operator'],
])('%s discards the cache', async (_, sites, role) => {
  const app = await startUsedSession();
  const profile = buildProfile('operator', sites);
  app.api.isOffline = false;
  app.api.respond('get', '/me', { ...profile, user: { ...profile.user, role } });

  await app.session.refreshProfile();

  expect(app.queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
  expect(await readStorage()).not.toContain('cached alarms');
});
