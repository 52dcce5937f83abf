import { formatDateWithYear } from '@/lib/format-time';
import { toDateString } from '@/lib/site-time';
import { useDeviceServices } from '@/services/context';

import { useSheet } from '../sheets/use-sheet';
import { PickerField, type PickerAppearance } from './PickerField';
import { useFormField } from './use-form-field';

interface DateInputProps extends PickerAppearance {
  /** `YYYY-MM-DD`, or an empty string. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
  minimumDate?: string;
  maximumDate?: string;
  /** The date at which the picker opens while `value` is empty; pass the site's date. */
  initialDate?: string;
}

/** Picks a date with the system picker. An optional one can be cleared, to an empty string. */
export function DateInput({
  value,
  onChange,
  minimumDate,
  maximumDate,
  initialDate,
  ...fieldProps
}: DateInputProps) {
  const { DateTimePicker } = useDeviceServices();
  const picker = useSheet();
  return (
    <>
      <PickerField
        placeholder="Choose a date"
        {...fieldProps}
        icon="calendar-outline"
        value={value && formatDateWithYear(value)}
        onPress={picker.open}
        onClear={fieldProps.isOptional ? () => onChange('') : undefined}
      />
      <DateTimePicker
        {...picker.props}
        mode="date"
        title={fieldProps.label}
        value={value || initialDate || minimumDate || maximumDate || toDateString(new Date())}
        minimumDate={minimumDate || undefined}
        maximumDate={maximumDate || undefined}
        onConfirm={onChange}
      />
    </>
  );
}

interface DateFieldProps extends Omit<DateInputProps, 'value' | 'onChange' | 'error'> {
  name: string;
  onChange?: (value: string) => void;
}

/** A DateInput bound to the `YYYY-MM-DD` field `name`. */
export function DateField({ name, onChange, ...props }: DateFieldProps) {
  const { value, error, setValue } = useFormField<string | null | undefined>(name);

  const changeValue = (nextValue: string) => {
    setValue(nextValue);
    onChange?.(nextValue);
  };

  return <DateInput {...props} value={value ?? ''} error={error} onChange={changeValue} />;
}
