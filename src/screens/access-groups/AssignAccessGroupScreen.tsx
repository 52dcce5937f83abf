import { object, string } from 'yup';

import type { PersonSummary } from '@/api/schema.gen';
import { AccessGroupField } from '@/components/access-groups/AccessGroupField';
import { showWriteToast } from '@/components/offline/write-toasts';
import { assigneesSchema } from '@/components/people/assignees-schema';
import { PeopleField } from '@/components/people/PeopleField';
import { FormScreen } from '@/components/shared';
import { useAssignAccessGroup } from '@/hooks/use-person-writes';
import { formatCount } from '@/lib/format-text';
import type { ScreenProps } from '@/navigation/types';

interface AssignmentValues {
  people: PersonSummary[];
  accessGroupId: string;
}

const PEOPLE_WITHOUT_A_GROUP = { active: true, hasAccessGroup: false };

const assignmentSchema = object({
  people: assigneesSchema,
  accessGroupId: string().required('Choose an access group.'),
});

export function AssignAccessGroupScreen({ route, navigation }: ScreenProps<'AssignAccessGroup'>) {
  const {
    accessGroupId: initialGroupId = '',
    sourceGroupId,
    startsWithUngrouped,
  } = route.params ?? {};
  const assignAccessGroup = useAssignAccessGroup();
  // Deactivated members are listed too, because they also keep a group from being deleted.
  const sourceFilter = sourceGroupId ? { accessGroupId: sourceGroupId } : undefined;

  const submitAssignment = async ({ people, accessGroupId }: AssignmentValues) => {
    const personIds = people.map(({ id }) => id);
    const result = await assignAccessGroup.submit({ personIds, accessGroupId });
    showWriteToast(result, `Group assigned to ${formatCount(people.length, 'person', 'people')}`);
    navigation.goBack();
  };

  return (
    <FormScreen<AssignmentValues>
      title="Assign an access group"
      submitLabel="Save assignment"
      initialValues={{ people: [], accessGroupId: initialGroupId }}
      validationSchema={assignmentSchema}
      onSubmit={submitAssignment}
    >
      <PeopleField
        name="people"
        label="People"
        initialFilter={startsWithUngrouped ? PEOPLE_WITHOUT_A_GROUP : sourceFilter}
      />
      <AccessGroupField name="accessGroupId" hint="It replaces the group that they have now." />
    </FormScreen>
  );
}
