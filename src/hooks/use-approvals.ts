import {
  cancelOvertimeDecision,
  decideApprovals,
  getApprovalCounts,
  listOvertimeApprovals,
} from '@/api/approvals';
import { cancelCorrection, listCorrections } from '@/api/corrections';
import { cancelLeaveRequest, listLeaveRequests } from '@/api/leave';
import type { ApiRequest } from '@/api/request';
import type {
  ApprovalDecisionInput,
  ApprovalKind,
  ApprovalView,
  CancellationInput,
} from '@/api/schema.gen';
import { getApprovalKind, type ApprovalItem } from '@/lib/approval-items';
import type { QueuedWrite } from '@/store/write-queue';

import { useApiQuery, usePagedQuery } from './use-api-query';
import { LEAVE_TOPICS } from './use-leave';
import { usePendingWrites } from './use-pending-writes';
import { useQueuedWrite } from './use-write';

interface KindRequests {
  listItems: (query: {
    view: ApprovalView;
  }) => ApiRequest<{ items: ApprovalItem[]; nextCursor: string | null }>;
  cancelItem: (id: string, body: CancellationInput) => ApiRequest;
}

const REQUESTS_BY_KIND: Record<ApprovalKind, KindRequests> = {
  leave: { listItems: listLeaveRequests, cancelItem: cancelLeaveRequest },
  overtime: { listItems: listOvertimeApprovals, cancelItem: cancelOvertimeDecision },
  correction: { listItems: listCorrections, cancelItem: cancelCorrection },
};

// One decision covers several items, so its entityId lists them all.
const ID_SEPARATOR = ',';

export function useApprovalCounts() {
  return useApiQuery('approvals', getApprovalCounts());
}

export function useApprovals(kind: ApprovalKind, view: ApprovalView) {
  return usePagedQuery(LEAVE_TOPICS, REQUESTS_BY_KIND[kind].listItems({ view }));
}

/** Returns a lookup of an item's latest queued, failed or refused write. */
export function useFindItemWrite(): (item: ApprovalItem) => QueuedWrite | undefined {
  const writes = usePendingWrites((write) => write.topics.includes('approvals'));
  return (item) =>
    writes.filter((write) => write.entityId.split(ID_SEPARATOR).includes(item.id)).at(-1);
}

/** `label` names the decision in the list of pending actions. */
export const useSendDecision = () =>
  useQueuedWrite((input: ApprovalDecisionInput, label: string) => ({
    request: decideApprovals(input),
    topics: ['approvals', 'attendance'],
    label,
    entityId: input.ids.join(ID_SEPARATOR),
    tagLabel: input.outcome === 'approved' ? 'Approval queued' : 'Rejection queued',
  }));

export const useCancelItem = () =>
  useQueuedWrite((item: ApprovalItem, note?: string) => ({
    request: REQUESTS_BY_KIND[getApprovalKind(item)].cancelItem(item.id, { note }),
    topics: ['approvals', 'attendance'],
    label: `Cancel ${item.personName}'s ${getApprovalKind(item)}`,
    entityId: item.id,
    tagLabel: 'Cancel queued',
  }));
