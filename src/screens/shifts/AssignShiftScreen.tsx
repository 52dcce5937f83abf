import { object, string } from 'yup';

import type { PersonSummary } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { assigneesSchema } from '@/components/people/assignees-schema';
import { PeopleField } from '@/components/people/PeopleField';
import { Avatar, FormScreen, IconBadge, ListRow, SwitchField } from '@/components/shared';
import { EffectiveDateField } from '@/components/shifts/EffectiveDateField';
import { ShiftField } from '@/components/shifts/ShiftField';
import { usePerson } from '@/hooks/use-people';
import { useSiteToday } from '@/hooks/use-selected-site';
import { useAssignShift } from '@/hooks/use-shifts';
import { formatCount } from '@/lib/format-text';
import type { ScreenProps } from '@/navigation/types';

interface AssignmentValues {
  people: Pick<PersonSummary, 'id'>[];
  shiftId: string | null;
  hasNoShift: boolean;
  effectiveFrom: string;
}

const assignmentSchema = object({
  people: assigneesSchema,
  shiftId: string()
    .nullable()
    .when('hasNoShift', { is: false, then: (shiftId) => shiftId.required('Choose a shift.') }),
});

function PreselectedPeople({ personIds }: { personIds: string[] }) {
  const person = usePerson(personIds.length === 1 ? personIds[0] : undefined).data;
  if (!person) {
    return (
      <ListRow
        leading={<IconBadge icon="people" />}
        title={formatCount(personIds.length, 'person', 'people')}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar name={person.fullName} />}
      title={person.fullName}
      subtitle={person.shiftName ? `Now on ${person.shiftName}` : 'Now without a shift'}
    />
  );
}

export function AssignShiftScreen({ route, navigation }: ScreenProps<'AssignShift'>) {
  // A deep link delivers the IDs as one comma-separated string.
  const personIds = [route.params?.personIds ?? []].flat().flatMap((ids) => ids.split(','));
  const today = useSiteToday();
  const assignShift = useAssignShift();

  const submitAssignment = async ({
    people,
    shiftId,
    hasNoShift,
    effectiveFrom,
  }: AssignmentValues) => {
    const result = await assignShift.submit({
      personIds: people.map(({ id }) => id),
      shiftId: hasNoShift ? undefined : (shiftId ?? undefined),
      effectiveFrom,
    });
    const peopleCount = formatCount(people.length, 'person', 'people');
    showWriteToast(
      result,
      hasNoShift ? `Shift removed from ${peopleCount}` : `Shift assigned to ${peopleCount}`,
    );
    navigation.goBack();
  };

  return (
    <FormScreen<AssignmentValues>
      title="Assign a shift"
      submitLabel="Save assignment"
      initialValues={{
        people: personIds.map((id) => ({ id })),
        shiftId: null,
        hasNoShift: false,
        effectiveFrom: today,
      }}
      validationSchema={assignmentSchema}
      onSubmit={submitAssignment}
    >
      {({ values }) => (
        <>
          {personIds.length > 0 ? (
            <PreselectedPeople personIds={personIds} />
          ) : (
            <PeopleField name="people" label="People" />
          )}
          {!values.hasNoShift && <ShiftField name="shiftId" />}
          <SwitchField
            name="hasNoShift"
            label="No shift"
            description="Worked time still counts, but never lateness, overtime or absence."
          />
          <EffectiveDateField hint="Earlier days stay as they are, and so does any assignment with a later date." />
        </>
      )}
    </FormScreen>
  );
}
