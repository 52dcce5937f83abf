import type { PersonSummary } from '@/api/schema.gen';
import {
  Button,
  PickerField,
  Sheet,
  useFormField,
  useSheet,
  type PickerAppearance,
} from '@/components/shared';
import { closeBeforeAction } from '@/components/shared/sheets/close-before-action';
import { formatCount } from '@/lib/format-text';

import { PeopleSelector, type PeopleSelectorProps } from './PeopleSelector';
import { useEmptyPeopleState } from './use-empty-people-state';

const MAX_LISTED_NAMES = 2;

interface PeopleFieldProps extends PickerAppearance, Pick<PeopleSelectorProps, 'initialFilter'> {
  name: string;
}

/** Chooses any number of people in a sheet. The form's field `name` holds a PersonSummary array. */
export function PeopleField({ name, initialFilter, ...appearance }: PeopleFieldProps) {
  const { value: people, error, setValue } = useFormField<PersonSummary[]>(name);
  const sheet = useSheet();
  const emptyState = useEmptyPeopleState();
  const summary =
    people.length > MAX_LISTED_NAMES
      ? formatCount(people.length, 'person', 'people')
      : people.map((person) => person.fullName).join(' and ');

  return (
    <>
      <PickerField
        placeholder="Choose people"
        {...appearance}
        value={summary}
        error={error}
        onPress={sheet.open}
      />
      <Sheet
        {...sheet.props}
        title={appearance.label}
        isFullHeight
        footer={<Button label="Done" onPress={sheet.close} />}
      >
        <PeopleSelector
          selectedPeople={people}
          onChange={setValue}
          initialFilter={initialFilter}
          empty={closeBeforeAction(emptyState, sheet.close)}
        />
      </Sheet>
    </>
  );
}
