import type { LeaveRequest, PunchCorrection } from '@/api/schema.gen';

import { useCorrections } from './use-corrections';
import { useLeaveRequests } from './use-leave';

const isPending = ({ state }: { state: string }) => state === 'pending';

/** Returns those of a person's corrections and leave requests that concern `date`. */
export function useDayRequests(personId: string, date: string) {
  const correctionList = useCorrections(personId);
  const leaveList = useLeaveRequests(personId);
  const correctsDate = (correction: PunchCorrection) => correction.date === date;
  const coversDate = ({ from, to }: LeaveRequest) => from <= date && date <= to;
  const corrections = correctionList.items.filter(correctsDate);
  const leaveRequests = leaveList.items.filter(coversDate);
  return {
    items: [...corrections, ...leaveRequests],
    unsavedRows: [
      ...correctionList.unsavedRows.filter(correctsDate),
      ...leaveList.unsavedRows.filter(coversDate),
    ],
    hasPendingCorrection: corrections.some(isPending),
    hasPendingLeave: leaveRequests.some(isPending),
  };
}
