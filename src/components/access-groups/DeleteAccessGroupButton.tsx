import { useNavigation } from '@react-navigation/native';

import { ApiError } from '@/api/api-error';
import type { AccessGroup } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { ConfirmSheet, IconButton, useSheet } from '@/components/shared';
import { useDeleteAccessGroup } from '@/hooks/use-access-groups';
import { formatCount } from '@/lib/format-text';

/** Deletes an empty group. For a group with members, it leads to moving them to another. */
export function DeleteAccessGroupButton({ group }: { group: AccessGroup }) {
  const navigation = useNavigation();
  const deleteGroup = useDeleteAccessGroup();
  const deleteSheet = useSheet();
  const inUseSheet = useSheet();
  const hasActiveMembers = group.memberCount > 0;
  const members = hasActiveMembers
    ? formatCount(group.memberCount, 'person', 'people')
    : 'deactivated people';

  const handleDelete = async () => {
    try {
      showWriteToast(await deleteGroup.submit(group), 'Access group deleted');
      navigation.goBack();
    } catch (error) {
      // `memberCount` leaves out deactivated members, who also keep a group in use.
      if (error instanceof ApiError && error.code === 'inUse') inUseSheet.open();
      else throw error;
    }
  };

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete access group"
        onPress={hasActiveMembers ? inUseSheet.open : deleteSheet.open}
      />
      <ConfirmSheet
        {...deleteSheet.props}
        icon="trash"
        title={`Delete ${group.name}?`}
        message="Its doors stay."
        confirmLabel="Delete access group"
        isDestructive
        onConfirm={handleDelete}
      />
      <ConfirmSheet
        {...inUseSheet.props}
        icon="people"
        title="Move its people first"
        message={`${group.name} has ${members}. You can delete it once they are in another group.`}
        confirmLabel="Move people"
        onConfirm={() => navigation.navigate('AssignAccessGroup', { sourceGroupId: group.id })}
      />
    </>
  );
}
