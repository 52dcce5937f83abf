import { formatNumber } from '@/lib/format-text';

import { MultiOptionSheet, OptionSheet } from '../sheets/OptionSheet';
import type { Option } from '../sheets/OptionRow';
import { useSheet } from '../sheets/use-sheet';
import { PickerField, type PickerAppearance } from './PickerField';
import { useFormField } from './use-form-field';

const MAX_LISTED_LABELS = 3;

interface SelectFieldProps<Value> extends PickerAppearance {
  name: string;
  options: readonly Option<Value>[];
  /** Shown in the sheet when there are no options. */
  emptyMessage?: string;
}

/** Chooses one of `options` in a sheet. An optional field can be cleared, to `null`. */
export function SelectField<Value>({
  name,
  options,
  emptyMessage,
  onChange,
  ...appearance
}: SelectFieldProps<Value> & { onChange?: (value: Value | null) => void }) {
  const { value, error, setValue } = useFormField<Value | null>(name);
  const sheet = useSheet();

  const changeValue = (nextValue: Value | null) => {
    setValue(nextValue);
    onChange?.(nextValue);
  };

  return (
    <>
      <PickerField
        {...appearance}
        value={options.find((option) => option.value === value)?.label}
        error={error}
        onPress={sheet.open}
        onClear={appearance.isOptional ? () => changeValue(null) : undefined}
      />
      <OptionSheet
        {...sheet.props}
        title={appearance.label}
        options={options}
        emptyMessage={emptyMessage}
        value={value}
        onSelect={changeValue}
      />
    </>
  );
}

/** Chooses any number of `options` in a sheet; the field's value is an array. */
export function MultiSelectField<Value>({
  name,
  options,
  emptyMessage,
  ...appearance
}: SelectFieldProps<Value>) {
  const { value: values, error, setValue } = useFormField<Value[]>(name);
  const sheet = useSheet();
  const labels = options
    .filter((option) => values.includes(option.value))
    .map(({ label }) => label);

  return (
    <>
      <PickerField
        {...appearance}
        value={
          labels.length > MAX_LISTED_LABELS
            ? `${formatNumber(labels.length)} selected`
            : labels.join(', ')
        }
        error={error}
        onPress={sheet.open}
      />
      <MultiOptionSheet
        {...sheet.props}
        title={appearance.label}
        options={options}
        emptyMessage={emptyMessage}
        values={values}
        onChange={setValue}
      />
    </>
  );
}
