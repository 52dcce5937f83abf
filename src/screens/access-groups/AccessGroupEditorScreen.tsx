import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { object, string } from 'yup';

import type { AccessGroup } from '@/api/schema.gen';
import { AccessGroupMembers } from '@/components/access-groups/AccessGroupMembers';
import { DeleteAccessGroupButton } from '@/components/access-groups/DeleteAccessGroupButton';
import { OFFICE_HOURS, WeekField } from '@/components/access-groups/WeekField';
import { MultiDoorField } from '@/components/doors/MultiDoorField';
import { showWriteToast } from '@/components/offline/write-toasts';
import { FormLoader, FormScreen, TextField } from '@/components/shared';
import { useAccessGroup, useSaveAccessGroup } from '@/hooks/use-access-groups';
import { formatCount } from '@/lib/format-text';
import type { ScreenProps } from '@/navigation/types';

const accessGroupSchema = object({ name: string().trim().required("Enter the group's name.") });

export function AccessGroupEditorScreen({ route }: ScreenProps<'AccessGroupEditor'>) {
  const groupId = route.params?.accessGroupId;
  return groupId ? <AccessGroupLoader groupId={groupId} /> : <AccessGroupForm />;
}

function AccessGroupLoader({ groupId }: { groupId: string }) {
  return (
    <FormLoader title="Edit access group" query={useAccessGroup(groupId)}>
      {(group) => <AccessGroupForm key={group.id} group={group} />}
    </FormLoader>
  );
}

function AccessGroupForm({ group }: { group?: AccessGroup }) {
  const navigation = useNavigation();
  const [groupId] = useState(() => group?.id ?? randomUUID());
  const saveGroup = useSaveAccessGroup(group);
  const initialValues = {
    name: group?.name ?? '',
    doorIds: [...(group?.doorIds ?? [])].sort(),
    windows: group?.windows ?? OFFICE_HOURS,
    version: group?.version,
  };

  return (
    <FormScreen
      title={group ? 'Edit access group' : 'New access group'}
      subtitle={group && formatCount(group.memberCount, 'person', 'people')}
      submitLabel={group ? 'Save changes' : 'Add access group'}
      headerActions={group && <DeleteAccessGroupButton group={group} />}
      initialValues={initialValues}
      validationSchema={accessGroupSchema}
      onSubmit={async (values) => {
        const result = await saveGroup.submit(groupId, { ...values, name: values.name.trim() });
        showWriteToast(result, group ? 'Access group saved' : 'Access group added');
        navigation.goBack();
      }}
    >
      {({ values }) => (
        <>
          <TextField name="name" label="Name" placeholder="Office staff" maxLength={120} />
          <MultiDoorField
            name="doorIds"
            hint={
              values.doorIds.length === 0 ? 'With no doors, this group opens nothing.' : undefined
            }
          />
          <WeekField name="windows" />
          {group && <AccessGroupMembers group={group} />}
        </>
      )}
    </FormScreen>
  );
}
