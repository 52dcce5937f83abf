import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/services/types';

/** A test picks with `fireEvent.changeText(screen.getByTestId('date-time-picker'), value)`. */
export function FakeDateTimePicker({ isOpen, value, onConfirm, onClose }: DateTimePickerProps) {
  if (!isOpen) return null;

  function confirmValue(pickedValue: string) {
    onConfirm(pickedValue);
    onClose();
  }

  return <TextInput testID="date-time-picker" value={value} onChangeText={confirmValue} />;
}
