import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import type { ApiClient } from '@/api/request';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { showWriteFailureToast } from '@/components/offline/write-toasts';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppProviders } from '@/runtime/AppProviders';
import { createRuntime } from '@/runtime/runtime';
import { useDeviceState } from '@/runtime/use-device-state';
import { useServerSync } from '@/runtime/use-server-sync';
import { useSignOutRetry } from '@/runtime/use-sign-out-retry';
import type { DeviceServices } from '@/services/types';
import { useSessionStore } from '@/store/session';
import { fonts } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  api: ApiClient;
  services: DeviceServices;
  /** The server that Sign in offers until the user names another. */
  defaultServerUrl?: string;
}

export function App({ api, services, defaultServerUrl }: AppProps) {
  const [runtime] = useState(() =>
    createRuntime({ api, services, onBackgroundWriteFailure: showWriteFailureToast }),
  );
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const isRestored = useSessionStore((state) => state.status !== 'restoring');
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useDeviceState(services.network);
  useServerSync(runtime);
  useSignOutRetry(runtime.signOutQueue);

  useEffect(() => {
    void runtime.session.restore(defaultServerUrl);
  }, [runtime, defaultServerUrl]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <AppProviders runtime={runtime}>
      <StatusBar style="light" />
      <ErrorBoundary>{isReady && <RootNavigator />}</ErrorBoundary>
    </AppProviders>
  );
}
