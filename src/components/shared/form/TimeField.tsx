import { useDeviceServices } from '@/services/context';

import { useSheet } from '../sheets/use-sheet';
import { PickerField, type PickerAppearance } from './PickerField';
import { useFormField } from './use-form-field';

interface TimeInputProps extends PickerAppearance {
  /** `HH:mm`, or an empty string. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
  /** The time at which the picker opens while `value` is empty. */
  initialTime?: string;
}

/** Picks a time with the system picker. An optional one can be cleared, to an empty string. */
function TimeInput({ value, onChange, initialTime = '09:00', ...fieldProps }: TimeInputProps) {
  const { DateTimePicker } = useDeviceServices();
  const picker = useSheet();
  return (
    <>
      <PickerField
        placeholder="Choose a time"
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
        value={value || initialTime}
        onConfirm={onChange}
      />
    </>
  );
}

interface TimeFieldProps extends Omit<TimeInputProps, 'value' | 'onChange' | 'error'> {
  name: string;
}

/** A TimeInput bound to the `HH:mm` field `name`. */
export function TimeField({ name, ...props }: TimeFieldProps) {
  const { value, error, setValue } = useFormField<string | null | undefined>(name);
  return <TimeInput {...props} value={value ?? ''} error={error} onChange={setValue} />;
}
