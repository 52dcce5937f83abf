import { ThemeProvider } from '@shopify/restyle';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/shared/Toast';
import { DeviceServicesContext } from '@/services/context';
import { theme } from '@/theme/theme';

import { RuntimeContext } from './context';
import type { Runtime } from './runtime';

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider theme={theme}>
            <RuntimeContext value={runtime}>
              <DeviceServicesContext value={runtime.services}>
                <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
              </DeviceServicesContext>
            </RuntimeContext>
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: theme.colors.background } });
