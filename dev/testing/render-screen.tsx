import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { Profile, Role } from '@/api/schema.gen';
import { showWriteFailureToast } from '@/components/offline/write-toasts';
import { navigationRef } from '@/navigation/navigation-ref';
import { RouteAccessContext } from '@/navigation/route-access';
import type { RouteName } from '@/navigation/types';
import { AppProviders } from '@/runtime/AppProviders';
import { useConnectionStore } from '@/store/connection';
import { useSessionStore } from '@/store/session';
import { loadWrites } from '@/store/write-queue';

import { buildProfile } from './build-profile';
import { createTestRuntime, TEST_SERVER_URL, type TestRuntimeOptions } from './test-runtime';

const Stack = createNativeStackNavigator();

interface RenderScreenOptions extends TestRuntimeOptions {
  role?: Role;
  /** Replaces the profile that `role` gives. Null renders signed out. */
  profile?: Profile | null;
  params?: object;
  isOffline?: boolean;
  /** The routes that `useCanOpenRoute` denies. It allows every other one. */
  deniedRoutes?: RouteName[];
}

/** Renders a screen or component inside the app's providers, on a fake server and phone. */
export async function renderScreen<Props>(
  component: ComponentType<Props>,
  options: RenderScreenOptions = {},
) {
  const { role, profile = buildProfile(role), params, isOffline = false, deniedRoutes } = options;
  const { api, device, runtime } = createTestRuntime({
    onBackgroundWriteFailure: showWriteFailureToast,
    ...options,
  });
  /** Where the screen asked to go, oldest first. Going back is `{ name: 'GO_BACK' }`. */
  const navigations: { name: string; params?: object }[] = [];

  function setOffline(isNowOffline: boolean) {
    api.isOffline = isNowOffline;
    useConnectionStore.setState({ hasNetwork: !isNowOffline });
  }

  if (isOffline) setOffline(true);
  useSessionStore.setState({ status: 'signedOut', serverUrl: TEST_SERVER_URL });
  if (profile) {
    await loadWrites(profile.user.id);
    useSessionStore.setState({ status: 'signedIn', token: 'test-token', profile });
  }

  await renderAsync(
    <AppProviders runtime={runtime}>
      <NavigationContainer
        ref={navigationRef}
        onUnhandledAction={({ type, payload }) => navigations.push({ name: type, ...payload })}
      >
        <RouteAccessContext value={(name) => !deniedRoutes?.includes(name)}>
          <BottomSheetModalProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen
                name="ScreenUnderTest"
                component={component as ComponentType}
                initialParams={params}
              />
            </Stack.Navigator>
          </BottomSheetModalProvider>
        </RouteAccessContext>
      </NavigationContainer>
    </AppProviders>,
  );

  return {
    api,
    device,
    runtime,
    navigations,
    goOffline: () => act(async () => setOffline(true)),
    goOnline: () =>
      act(async () => {
        setOffline(false);
        useConnectionStore.setState({ isServerReachable: true });
        await runtime.writeSender.resume();
        await runtime.queryClient.invalidateQueries();
      }),
    /** Refetches every visible query, as a live update would. */
    refetchQueries: () => act(() => runtime.queryClient.invalidateQueries()),
  };
}
