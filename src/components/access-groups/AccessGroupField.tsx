import { PickerField, useFormField, useSheet, type PickerAppearance } from '@/components/shared';
import { useAccessGroups } from '@/hooks/use-access-groups';

import { AccessGroupPickerSheet } from './AccessGroupPickerSheet';

interface AccessGroupFieldProps extends Partial<PickerAppearance> {
  name: string;
  /** The name of the initial group, shown while the list of groups is unavailable. */
  fallbackName?: string;
}

/** Picks an access group. The field's value is its ID; an optional field clears to `null`. */
export function AccessGroupField({
  name,
  fallbackName = 'Current group',
  ...appearance
}: AccessGroupFieldProps) {
  const { value, error, setValue } = useFormField<string | null>(name);
  const group = useAccessGroups().items.find(({ id }) => id === value);
  const sheet = useSheet();

  return (
    <>
      <PickerField
        label="Access group"
        placeholder="Choose an access group"
        {...appearance}
        value={value ? (group?.name ?? fallbackName) : undefined}
        error={error}
        onPress={sheet.open}
        onClear={appearance.isOptional ? () => setValue(null) : undefined}
      />
      <AccessGroupPickerSheet {...sheet.props} value={value} onSelect={({ id }) => setValue(id)} />
    </>
  );
}
