import { useRef, type CSSProperties } from 'react';

import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/sheets/Sheet';
import type { DateTimePickerProps } from '@/services/types';
import { theme } from '@/theme/theme';

const INPUT_STYLE: CSSProperties = {
  padding: theme.spacing.m,
  border: `1px solid ${theme.colors.border}`,
  borderRadius: theme.borderRadii.input,
  background: theme.colors.raised,
  color: theme.colors.textPrimary,
  colorScheme: 'dark',
  font: `22px ${theme.textVariants.subheading.fontFamily}`,
  outlineColor: theme.colors.accent,
};

function PickerContent(props: DateTimePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue() {
    if (!inputRef.current?.reportValidity()) return;
    props.onConfirm(inputRef.current.value);
    props.onClose();
  }

  return (
    <>
      <input
        ref={inputRef}
        data-testid="date-time-picker"
        aria-label={`Choose a ${props.mode}`}
        type={props.mode}
        defaultValue={props.value}
        min={props.minimumDate}
        max={props.maximumDate}
        required
        style={INPUT_STYLE}
      />
      <Button label="Done" testID="date-time-picker-done" onPress={confirmValue} />
    </>
  );
}

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <PickerContent {...props} />
    </Sheet>
  );
}
