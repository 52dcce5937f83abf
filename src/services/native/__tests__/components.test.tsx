import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { ThemeProvider } from '@shopify/restyle';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Platform } from 'react-native';

import { theme } from '@/theme/theme';

import { BarcodeScanner } from '../BarcodeScanner';
import { DateTimePicker } from '../DateTimePicker';
import { WebView } from '../WebView';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

describe('BarcodeScanner', () => {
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
});

describe('DateTimePicker', () => {
  function renderPicker(mode, value) {
    const listeners = { onConfirm: jest.fn(), onClose: jest.fn() };
    render(
      <ThemeProvider theme={theme}>
        <DateTimePicker isOpen title="Start" mode={mode} value={value} {...listeners} />
      </ThemeProvider>,
    );
    return listeners;
  }

  const getAndroidDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  function confirmDate(date) {
    if (Platform.OS === 'android') return getAndroidDialog().onValueChange({}, date);
    fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, date);
    fireEvent.press(screen.getByText('Done'));
  }

  function dismissPicker() {
    if (Platform.OS === 'android') return getAndroidDialog().onDismiss();
    fireEvent.press(screen.getByLabelText('Close'));
  }

  test.each([
    ['date', '2027-03-01', new Date(2027, 2, 14, 23, 30), '2027-03-14'],
    ['time', '09:00', new Date(2021, 0, 15, 17, 5), '17:05'],
  ])('a picked %s is returned as wall-clock text', (mode, value, pickedDate, expectedValue) => {
    const { onConfirm } = renderPicker(mode, value);

    confirmDate(pickedDate);

    expect(onConfirm).toHaveBeenCalledWith(expectedValue);
  });

  test('dismissing closes it without a value', () => {
    const { onConfirm, onClose } = renderPicker('date', '2027-03-01');

    dismissPicker();

    expect(onClose).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

test.each([
  ['https://lintel.test/web/reports', true],
  ['https://lintel.test.example.com/', false],
])('WebView loads %s: %s', (url, expectedResult) => {
  render(<WebView uri="https://lintel.test/web?ticket=1" accessibilityLabel="Report" />);

  const { onShouldStartLoadWithRequest } = screen.getByLabelText('Report').props;

  expect(onShouldStartLoadWithRequest({ url })).toBe(expectedResult);
});
