import type { PeopleFilter } from '@/api/people';
import {
  Avatar,
  PickerField,
  useFormField,
  useSheet,
  type PickerAppearance,
} from '@/components/shared';

import type { PersonChoice } from './person-option';
import { PersonPickerSheet } from './PersonPickerSheet';

interface PersonInputProps extends PickerAppearance {
  value: PersonChoice | null | undefined;
  onChange: (person: PersonChoice | null) => void;
  error?: string;
  filter?: PeopleFilter;
}

/** Chooses one person in a sheet. An optional input can be cleared, to `null`. */
export function PersonInput({ value, onChange, filter, ...appearance }: PersonInputProps) {
  const sheet = useSheet();
  return (
    <>
      <PickerField
        placeholder="Choose a person"
        {...appearance}
        value={value?.fullName}
        leading={value && <Avatar name={value.fullName} size={28} />}
        onPress={sheet.open}
        onClear={appearance.isOptional ? () => onChange(null) : undefined}
      />
      <PersonPickerSheet
        {...sheet.props}
        title={appearance.label}
        filter={filter}
        selectedId={value?.id}
        onSelect={({ id, fullName }) => onChange({ id, fullName })}
      />
    </>
  );
}

/** A PersonInput bound to the field `name` of the enclosing Form, which holds a PersonChoice or null. */
export function PersonField({
  name,
  ...props
}: PickerAppearance & { name: string; filter?: PeopleFilter }) {
  const { value, error, setValue } = useFormField<PersonChoice | null>(name);
  return <PersonInput {...props} value={value} error={error} onChange={setValue} />;
}
