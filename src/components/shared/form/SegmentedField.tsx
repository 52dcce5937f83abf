import { SegmentedControl } from '../SegmentedControl';
import type { Choice } from '../types';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './use-form-field';

interface SegmentedFieldProps<Value> {
  name: string;
  label: string;
  hint?: string;
  options: readonly Choice<Value>[];
}

/** A SegmentedControl bound to the field `name`. */
export function SegmentedField<Value>({ name, label, hint, options }: SegmentedFieldProps<Value>) {
  const { value, error, setValue } = useFormField<Value>(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SegmentedControl
        role="radio"
        label={label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </FieldFrame>
  );
}
