/* global jest */
import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import './setup-logic';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linking', () => ({ createURL: () => 'lintel://', getLinkingURL: jest.fn() }));
// An icon whose font is not loaded yet would update its state after the test has ended.
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));

// React records a stack for each element that it creates, and Jest's limit of 100 makes that slow.
Error.stackTraceLimit = 10;
configure({ asyncUtilTimeout: 5_000 });
// By default React Query notifies from a timer, which would fire outside act().
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));
