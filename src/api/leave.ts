import { buildRequest, type QueryOf } from './request';
import type { CancellationInput, LeaveRequestInput, LeaveTypeInput } from './schema.gen';

export const listLeaveTypes = () => buildRequest('get', '/leave-types');

export const createLeaveType = (body: LeaveTypeInput) =>
  buildRequest('post', '/leave-types', { body });

export const updateLeaveType = (id: string, body: LeaveTypeInput) =>
  buildRequest('put', '/leave-types/{id}', { pathParams: { id }, body });

export const deleteLeaveType = (id: string) =>
  buildRequest('delete', '/leave-types/{id}', { pathParams: { id } });

export const listLeaveBalances = (query: QueryOf<'/leave-balances'>) =>
  buildRequest('get', '/leave-balances', { query });

export const previewLeave = (query: QueryOf<'/leave-preview'>) =>
  buildRequest('get', '/leave-preview', { query });

export const listLeaveRequests = (query: QueryOf<'/leave-requests'>) =>
  buildRequest('get', '/leave-requests', { query });

export const createLeaveRequest = (body: LeaveRequestInput) =>
  buildRequest('post', '/leave-requests', { body });

export const getLeaveContext = (id: string) =>
  buildRequest('get', '/leave-requests/{id}/context', { pathParams: { id } });

export const cancelLeaveRequest = (id: string, body: CancellationInput) =>
  buildRequest('post', '/leave-requests/{id}/cancel', { pathParams: { id }, body });
