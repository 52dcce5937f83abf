import { useState } from 'react';

import type { LeaveType } from '@/api/schema.gen';
import { LeaveTypeSheet } from '@/components/leave/LeaveTypeSheet';
import { showWriteToast } from '@/components/offline/write-toasts';
import { useWriteTag } from '@/components/offline/WriteStatusTag';
import {
  ConfirmSheet,
  IconBadge,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
  useSheet,
} from '@/components/shared';
import { useDeleteLeaveType, useLeaveTypes } from '@/hooks/use-leave-types';
import { formatCount } from '@/lib/format-text';

export function LeaveTypesScreen() {
  const query = useLeaveTypes();
  const deleteLeaveType = useDeleteLeaveType();
  const addSheet = useSheet();
  const [typeToEdit, setTypeToEdit] = useState<LeaveType>();
  const [typeToDelete, setTypeToDelete] = useState<LeaveType>();

  const addButton = <IconButton icon="add" label="New leave type" onPress={addSheet.open} />;

  return (
    <Screen header={<ScreenHeader title="Leave types" actions={addButton} />}>
      <PagedList
        query={query}
        items={query.items}
        unsavedRows={query.unsavedRows}
        renderItem={(leaveType) => (
          <LeaveTypeRow
            leaveType={leaveType}
            onEdit={() => setTypeToEdit(leaveType)}
            onDelete={() => setTypeToDelete(leaveType)}
          />
        )}
        empty={{
          illustration: 'calendar',
          title: 'No leave types yet',
          message: 'Add a type, such as Annual or Sick, so that people can request leave.',
          action: { label: 'Add a leave type', onPress: addSheet.open },
        }}
      />
      {addSheet.props.isOpen && <LeaveTypeSheet onClose={addSheet.close} />}
      {typeToEdit && (
        <LeaveTypeSheet leaveType={typeToEdit} onClose={() => setTypeToEdit(undefined)} />
      )}
      {typeToDelete && (
        <ConfirmSheet
          isOpen
          onClose={() => setTypeToDelete(undefined)}
          icon="trash"
          title={`Delete ${typeToDelete.name}?`}
          message="Nobody can request it any more. Leave already taken keeps its name."
          confirmLabel="Delete leave type"
          isDestructive
          onConfirm={async () =>
            showWriteToast(await deleteLeaveType.submit(typeToDelete), 'Leave type deleted')
          }
        />
      )}
    </Screen>
  );
}

interface LeaveTypeRowProps {
  leaveType: LeaveType;
  onEdit: () => void;
  onDelete: () => void;
}

function LeaveTypeRow({ leaveType, onEdit, onDelete }: LeaveTypeRowProps) {
  return (
    <ListRow
      leading={<IconBadge icon="airplane" tone="violet" />}
      title={leaveType.name}
      subtitle={`${formatCount(leaveType.yearlyQuota, 'day')} a year`}
      tag={useWriteTag(leaveType.id)}
      onPress={onEdit}
      accessory={
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="textSecondary"
          label={`Delete ${leaveType.name}`}
          onPress={onDelete}
        />
      }
    />
  );
}
