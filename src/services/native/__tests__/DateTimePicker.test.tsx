import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { ThemeProvider } from '@shopify/restyle';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { theme } from '@/theme/theme';

import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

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
