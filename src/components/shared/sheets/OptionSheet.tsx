import { toggleValue } from '@/lib/toggle-value';

import { Button } from '../Button';
import { OptionListSheet, type OptionListSheetProps } from './OptionListSheet';
import { OptionRow } from './OptionRow';

interface OptionSheetProps<Value> extends Omit<OptionListSheetProps<Value>, 'renderOption'> {
  value?: NoInfer<Value> | null;
  onSelect: (value: NoInfer<Value>) => void;
}

/** Picks one of `options`, whose values are primitives, and closes. */
export function OptionSheet<Value>({ value, onSelect, ...props }: OptionSheetProps<Value>) {
  return (
    <OptionListSheet
      {...props}
      renderOption={(option) => (
        <OptionRow
          {...option}
          isSelected={option.value === value}
          onPress={() => {
            props.onClose();
            onSelect(option.value);
          }}
        />
      )}
    />
  );
}

interface MultiOptionSheetProps<Value> extends Omit<
  OptionListSheetProps<Value>,
  'renderOption' | 'footer'
> {
  values: readonly Value[];
  onChange: (values: NoInfer<Value>[]) => void;
}

/** Picks any number of `options`; each press calls `onChange`. */
export function MultiOptionSheet<Value>({
  values,
  onChange,
  ...props
}: MultiOptionSheetProps<Value>) {
  return (
    <OptionListSheet
      subtitle={`${values.length} selected`}
      {...props}
      footer={<Button label="Done" onPress={props.onClose} />}
      renderOption={(option) => (
        <OptionRow
          {...option}
          role="checkbox"
          isSelected={values.includes(option.value)}
          onPress={() => onChange(toggleValue(values, option.value))}
        />
      )}
    />
  );
}
