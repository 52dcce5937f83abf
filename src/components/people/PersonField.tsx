import type { PeopleFilter } from '@/api/people';
import type { Person } from '@/api/schema.gen';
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
  /** Called after `onChange`, with the chosen person's whole record. */
  onSelect?: (person: Person) => void;
  error?: string;
  filter?: PeopleFilter;
}

/** Chooses one person in a sheet. An optional input can be cleared, to `null`. */
export function PersonInput({
  value,
  onChange,
  onSelect,
  filter,
  ...appearance
}: PersonInputProps) {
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
        onSelect={(person) => {
          onChange({ id: person.id, fullName: person.fullName });
          onSelect?.(person);
        }}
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
