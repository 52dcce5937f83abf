/// <reference types="jest" />
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '@/services/types';
import { createRuntime, type Runtime } from '@/runtime/runtime';
import { useConnectionStore } from '@/store/connection';
import { useSelectedSiteStore } from '@/store/selected-site';
import { useSessionStore } from '@/store/session';
import { useWriteQueueStore, type QueuedWrite } from '@/store/write-queue';

import { FakeApi } from '../fakeApi';
import { FakeDevice } from '../stand-ins/fake-device';
import { createFakeServices } from '../stand-ins/fake-services';

export const TEST_SERVER_URL = 'https://lintel.test';

export interface TestRuntimeOptions {
  api?: FakeApi;
  /** The fake phone's initial settings. */
  device?: Partial<FakeDevice>;
  /** Replaces whole services, for an outcome that the fake phone cannot produce. */
  services?: Partial<DeviceServices>;
  onBackgroundWriteFailure?: (write: QueuedWrite, errorMessage: string) => void;
}

const runtimes: Runtime[] = [];

/** Forgets everything in memory, as when the app is killed. Storage is left as it was. */
export async function terminateApp(): Promise<void> {
  for (const runtime of runtimes.splice(0)) {
    runtime.writeSender.pause();
    runtime.queryClient.clear();
  }
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useSelectedSiteStore.setState(useSelectedSiteStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useWriteQueueStore.setState(useWriteQueueStore.getInitialState());
  // Resetting a persisted store also overwrites its entry.
  await AsyncStorage.multiSet(storedEntries as [string, string][]);
}

beforeEach(async () => {
  await terminateApp();
  await AsyncStorage.clear();
});
afterAll(terminateApp);

/** Creates the app's runtime on a fake server and phone. Every test starts with empty stores. */
export function createTestRuntime(options: TestRuntimeOptions = {}) {
  const { api = new FakeApi(), onBackgroundWriteFailure = () => {} } = options;
  const device = new FakeDevice(options.device);
  const services = { ...createFakeServices(device), ...options.services };
  const runtime = createRuntime({ api, services, onBackgroundWriteFailure });
  runtimes.push(runtime);
  return { api, device, runtime };
}
