import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { BarcodeScanner } from '../BarcodeScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

function detectCode(data, delayMs = 0) {
  jest.advanceTimersByTime(delayMs);
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data });
}

test('a code that stays in view is reported once', () => {
  const onScan = jest.fn();
  render(<BarcodeScanner onScan={onScan} />);

  for (let frame = 0; frame < 50; frame++) detectCode('1234', 100);

  expect(onScan.mock.calls).toEqual([['1234']]);
});

test('a code that is presented again is reported again', () => {
  const onScan = jest.fn();
  render(<BarcodeScanner onScan={onScan} />);
  detectCode('1234');

  detectCode('1234', 3_000);

  expect(onScan).toHaveBeenCalledTimes(2);
});

test('a paused scanner reports nothing', () => {
  const onScan = jest.fn();
  render(<BarcodeScanner onScan={onScan} isPaused />);

  detectCode('1234');

  expect(onScan).not.toHaveBeenCalled();
});

test('a camera that cannot start is reported as unavailable', () => {
  const onUnavailable = jest.fn();
  render(<BarcodeScanner onScan={jest.fn()} onUnavailable={onUnavailable} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError', { message: 'Camera is in use' });

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
