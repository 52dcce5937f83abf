import { useDeviceServices } from '@/services/context';

import { useSheet } from '../sheets/use-sheet';
import { PickerField, type PickerAppearance } from './PickerField';
import { useFormField } from './use-form-field';

const INITIAL_TIME = '09:00';

interface TimeInputProps extends PickerAppearance {
  /** `HH:mm`, or an empty string. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

/** Picks a time with the system picker. An optional one can be cleared, to an empty string. */
function TimeInput({ value, onChange, ...fieldProps }: TimeInputProps) {
  const { DateTimePicker } = useDeviceServices();
  const picker = useSheet();
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        value={value}
        onPress={picker.open}
        onClear={fieldProps.isOptional ? () => onChange('') : undefined}
      />
      <DateTimePicker
        {...picker.props}
        mode="time"
        title={fieldProps.label}
        value={value || INITIAL_TIME}
        onConfirm={onChange}
      />
    </>
  );
}

/** A TimeInput bound to the `HH:mm` field `name`. */
export function TimeField({ name, ...appearance }: PickerAppearance & { name: string }) {
  const { value, error, setValue } = useFormField<string | null | undefined>(name);
  return <TimeInput {...appearance} value={value ?? ''} error={error} onChange={setValue} />;
}
