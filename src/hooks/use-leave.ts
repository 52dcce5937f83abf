import {
  createLeaveRequest,
  getLeaveContext,
  listLeaveBalances,
  listLeaveRequests,
  previewLeave,
} from '@/api/leave';
import type { QueryOf } from '@/api/request';
import type { LeaveRequest, LiveTopic } from '@/api/schema.gen';
import { formatDateRange } from '@/lib/format-time';

import { useApiQuery } from './use-api-query';
import { useCompleteList } from './use-complete-list';
import { usePendingRows } from './use-pending-writes';
import { useQueuedWrite } from './use-write';

/** Days of leave follow shifts and holidays. */
export const LEAVE_TOPICS: LiveTopic[] = ['approvals', 'leaveTypes', 'shifts'];

export function useLeaveBalances(personId: string, year: number) {
  return useApiQuery(LEAVE_TOPICS, listLeaveBalances({ personId, year }));
}

/** Returns the person's whole history, since a day or a month may concern any request in it. */
export function useLeaveRequests(personId: string) {
  const query = useCompleteList(LEAVE_TOPICS, listLeaveRequests({ personId }));
  const belongsInList = (request: LeaveRequest) => request.personId === personId;
  return { ...query, ...usePendingRows('LeaveRequest', query.items, belongsInList) };
}

export function usePendingLeave(personId: string): LeaveRequest[] {
  return useLeaveRequests(personId).items.filter(({ state }) => state === 'pending');
}

export function useLeavePreview(query: QueryOf<'/leave-preview'>) {
  return useApiQuery(LEAVE_TOPICS, previewLeave(query), { persistence: 'never' });
}

export function useLeaveContext(requestId: string) {
  return useApiQuery(LEAVE_TOPICS, getLeaveContext(requestId), { persistence: 'never' });
}

/** `draft` is what lists show while the write is queued. */
export const useCreateLeaveRequest = () =>
  useQueuedWrite((draft: LeaveRequest) => {
    const { id, personId, leaveTypeId, from, to, halfDay, reason } = draft;
    return {
      request: createLeaveRequest({ id, personId, leaveTypeId, from, to, halfDay, reason }),
      topics: ['approvals', 'attendance'],
      label: `Leave for ${draft.personName}, ${formatDateRange(draft)}`,
      entityId: id,
      queuedWarning: 'The dates and balance are checked then.',
      row: { type: 'LeaveRequest', data: draft },
    };
  });
