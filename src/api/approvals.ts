import { buildRequest, type QueryOf } from './request';
import type { ApprovalDecisionInput, CancellationInput } from './schema.gen';

export const getApprovalCounts = () => buildRequest('get', '/approval-counts');

export const decideApprovals = (body: ApprovalDecisionInput) =>
  buildRequest('post', '/approval-decisions', { body });

export const listOvertimeApprovals = (query: QueryOf<'/overtime-approvals'>) =>
  buildRequest('get', '/overtime-approvals', { query });

export const cancelOvertimeDecision = (id: string, body: CancellationInput) =>
  buildRequest('post', '/overtime-approvals/{id}/cancel', { pathParams: { id }, body });
