import { object, string } from 'yup';

import type { HalfDay } from '@/api/schema.gen';

export interface LeaveFormValues {
  leaveTypeId: string;
  from: string;
  to: string;
  dayPart: HalfDay | 'fullDay';
  reason: string;
}

export const leaveFormSchema = object({
  leaveTypeId: string().required('Choose a leave type.'),
  from: string().required('Choose the first day.'),
  to: string().required('Choose the last day.'),
});

/** Returns the fields that the preview and the request share. Only a single date can be halved. */
export function toLeaveSelection({ leaveTypeId, from, to, dayPart }: LeaveFormValues) {
  const halfDay = from === to && dayPart !== 'fullDay' ? dayPart : undefined;
  return { leaveTypeId, from, to, halfDay };
}
