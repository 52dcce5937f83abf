import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useMemo, useState } from 'react';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { StripContainer } from '@/components/app/StripContainer';
import { useSessionStore } from '@/store/session';
import { navigationTheme } from '@/theme/navigation-theme';
import { SignInScreen } from '@/screens/sign-in/SignInScreen';

import { OVERLAYS, ROUTES, STRIPS } from './features';
import { buildLinking } from './linking';
import { navigationRef } from './navigation-ref';
import { isRouteAllowed, RouteAccessContext } from './route-access';
import { TabNavigator } from './TabNavigator';
import type { AppParamList, RouteName } from './types';

const Stack = createNativeStackNavigator<AppParamList>();

export function RootNavigator() {
  const user = useSessionStore(({ status, profile }) =>
    status === 'signedIn' && profile ? profile.user : null,
  );
  const [isReady, setIsReady] = useState(false);
  const routes = useMemo(() => ROUTES.filter((route) => isRouteAllowed(route, user)), [user]);
  const linking = useMemo(() => buildLinking(routes, user?.role), [routes, user]);
  const canOpenRoute = useCallback(
    (name: RouteName) => routes.some((route) => route.name === name),
    [routes],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      onReady={() => setIsReady(true)}
    >
      <RouteAccessContext value={canOpenRoute}>
        <BottomSheetModalProvider>
          <StripContainer strips={user ? STRIPS : []}>
            <Stack.Navigator
              // iOS 26 goes back on a swipe anywhere by default, which would take the date strip's.
              screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
              screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
            >
              {/* A change of user closes every screen, including the public ones. */}
              <Stack.Group navigationKey={user?.id ?? 'signedOut'}>
                {user ? (
                  <Stack.Screen name="Tabs">{() => <TabNavigator routes={routes} />}</Stack.Screen>
                ) : (
                  <Stack.Screen name="SignIn" component={SignInScreen} />
                )}
                {/* Tabs are listed here too: a pushed screen pushes them, so Back returns to it. */}
                {routes.map(({ name, component }) => (
                  <Stack.Screen key={name} name={name} component={component} />
                ))}
              </Stack.Group>
            </Stack.Navigator>
          </StripContainer>
        </BottomSheetModalProvider>
        {user && isReady && (
          // Overlays cover the screens' sheets, so their own sheets need another host.
          <BottomSheetModalProvider key={user.id}>
            {OVERLAYS.map((Overlay, index) => (
              <Overlay key={index} />
            ))}
          </BottomSheetModalProvider>
        )}
      </RouteAccessContext>
    </NavigationContainer>
  );
}
