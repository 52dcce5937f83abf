import { object, string } from 'yup';

import type { AttendanceDayDetail, Direction, PunchCorrection } from '@/api/schema.gen';
import { isOutPunchMissing } from '@/components/attendance/explain-figures';

export interface CorrectionFormValues {
  action: 'add' | 'change' | 'remove';
  replacedPunchId: string;
  direction: Direction;
  time: string;
  reason: string;
}

export const correctionFormSchema = object({
  replacedPunchId: string().when('action', ([action], schema) =>
    action === 'add' ? schema : schema.required('Choose the punch that is wrong.'),
  ),
  time: string().when('action', ([action], schema) =>
    action === 'remove' ? schema : schema.required('Choose the time of the punch.'),
  ),
  reason: string().trim().required('Say what happened.'),
});

/** `fallbackDirection` applies to a day whose punches are unknown. */
export function buildInitialValues(
  detail: AttendanceDayDetail | null,
  fallbackDirection: Direction = 'in',
): CorrectionFormValues {
  const isOutMissing = detail ? isOutPunchMissing(detail) : fallbackDirection === 'out';
  const direction = isOutMissing ? 'out' : 'in';
  return { action: 'add', replacedPunchId: '', direction, time: '', reason: '' };
}

/** Returns the fields that the chosen action uses. One that is still to be chosen is ''. */
export function toPunchChange({ action, replacedPunchId, direction, time }: CorrectionFormValues) {
  return {
    ...(action !== 'add' && { replacedPunchId }),
    ...(action !== 'remove' && { direction, time }),
  };
}

/** Returns the row to show while the correction is queued. The server settles the punch's date. */
export function buildQueuedCorrection(
  values: CorrectionFormValues,
  fields: Pick<PunchCorrection, 'id' | 'createdAt' | 'personId' | 'personName' | 'date'>,
  detail: AttendanceDayDetail | null,
): PunchCorrection {
  const { replacedPunchId, direction, time } = toPunchChange(values);
  return {
    ...fields,
    siteName: detail?.siteName ?? '',
    addedPunch: direction && { direction, at: `${fields.date}T${time}:00` },
    replacedPunch: detail?.punches.find((punch) => punch.id === replacedPunchId),
    reason: values.reason.trim(),
    state: 'pending',
    canCancel: true,
  };
}
