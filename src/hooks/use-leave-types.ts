import { createLeaveType, deleteLeaveType, listLeaveTypes, updateLeaveType } from '@/api/leave';
import type { LeaveType } from '@/api/schema.gen';

import { usePagedQuery } from './use-api-query';
import { usePendingRows } from './use-pending-writes';
import { useQueuedWrite } from './use-write';

export function useLeaveTypes() {
  const query = usePagedQuery('leaveTypes', listLeaveTypes());
  return { ...query, ...usePendingRows('LeaveType', query.items) };
}

export const useSaveLeaveType = () =>
  useQueuedWrite((leaveType: LeaveType, isNew: boolean) => ({
    request: isNew
      ? createLeaveType({ ...leaveType, version: undefined })
      : updateLeaveType(leaveType.id, leaveType),
    topics: ['leaveTypes'],
    label: `${isNew ? 'Add' : 'Edit'} leave type ${leaveType.name}`,
    entityId: leaveType.id,
    row: { type: 'LeaveType', data: leaveType },
  }));

export const useDeleteLeaveType = () =>
  useQueuedWrite((leaveType: LeaveType) => ({
    request: deleteLeaveType(leaveType.id),
    topics: ['leaveTypes'],
    label: `Delete leave type ${leaveType.name}`,
    entityId: leaveType.id,
    tagLabel: 'Delete queued',
  }));
