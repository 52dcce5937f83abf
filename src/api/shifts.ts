import { buildRequest } from './request';
import type {
  HolidayInput,
  Policy,
  ShiftAssignmentInput,
  ShiftInput,
  ShiftUpdate,
} from './schema.gen';

export const listShifts = () => buildRequest('get', '/shifts');

export const getShift = (id: string) => buildRequest('get', '/shifts/{id}', { pathParams: { id } });

export const createShift = (body: ShiftInput) => buildRequest('post', '/shifts', { body });

export const updateShift = (id: string, body: ShiftUpdate) =>
  buildRequest('put', '/shifts/{id}', { pathParams: { id }, body });

export const deleteShift = (id: string) =>
  buildRequest('delete', '/shifts/{id}', { pathParams: { id } });

export const assignShift = (body: ShiftAssignmentInput) =>
  buildRequest('post', '/shift-assignments', { body });

export const listHolidays = () => buildRequest('get', '/holidays');

export const createHoliday = (body: HolidayInput) => buildRequest('post', '/holidays', { body });

export const deleteHoliday = (id: string) =>
  buildRequest('delete', '/holidays/{id}', { pathParams: { id } });

export const getPolicy = () => buildRequest('get', '/policy');

export const updatePolicy = (body: Policy) => buildRequest('put', '/policy', { body });
