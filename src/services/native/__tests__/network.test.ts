import NetInfo from '@react-native-community/netinfo';

import { network } from '../network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  ['a LAN without internet', { isConnected: true, isInternetReachable: false }, true],
  ['an unknown state', { isConnected: null, isInternetReachable: null }, true],
  ['no connection', { isConnected: false, isInternetReachable: false }, false],
])('%s (%j) gives hasNetwork=%s', (_, state, expectedHasNetwork) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((onChange) => onChange(state));

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedHasNetwork);
});
