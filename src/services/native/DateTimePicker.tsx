import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { Box, Button, Sheet } from '@/components/shared';
import { theme } from '@/theme/theme';

import type { DateTimePickerProps } from '../types';

type PickerMode = DateTimePickerProps['mode'];

/** No time zone changes its clocks on this date, so every time of day exists on it. */
const TIME_REFERENCE_DATE = '2021-01-15';

function parseValue(mode: PickerMode, value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`);
}

function formatValue(mode: PickerMode, date: Date): string {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function parseBounds({ minimumDate, maximumDate }: DateTimePickerProps) {
  return {
    minimumDate: minimumDate ? parseISO(`${minimumDate}T00:00`) : undefined,
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
  };
}

function AndroidDialog(props: DateTimePickerProps) {
  const { mode, isOpen, value, onConfirm, onClose } = props;

  const confirmDate = useEffectEvent((date: Date) => {
    onConfirm(formatValue(mode, date));
    onClose();
  });

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      is24Hour: true,
      ...parseBounds(props),
      onValueChange: (_, date) => confirmDate(date),
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);

  return null;
}

function IosSheetContent(props: DateTimePickerProps) {
  const { mode, value, onConfirm, onClose } = props;
  const [selectedDate, setSelectedDate] = useState(() => parseValue(mode, value));

  function confirmSelection() {
    onConfirm(formatValue(mode, selectedDate));
    onClose();
  }

  return (
    <Box gap="m">
      <Box alignItems="center">
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedDate}
          {...parseBounds(props)}
          // The app writes times in 24-hour form everywhere.
          locale="en-GB"
          themeVariant="dark"
          accentColor={theme.colors.accent}
          onValueChange={(_, date) => setSelectedDate(date)}
        />
      </Box>
      <Button label="Done" onPress={confirmSelection} />
    </Box>
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  if (Platform.OS === 'android') return <AndroidDialog {...props} />;

  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title} hasDraggableContent>
      <IosSheetContent {...props} />
    </Sheet>
  );
}
