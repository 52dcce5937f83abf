import { useCorrections } from './use-corrections';
import { useLeaveRequests } from './use-leave';

const isPending = ({ state }: { state: string }) => state === 'pending';

/** Returns those of a person's latest corrections and leave requests that concern `date`. */
export function useDayRequests(personId: string, date: string) {
  const corrections = useCorrections(personId).items.filter((item) => item.date === date);
  const leaveRequests = useLeaveRequests(personId).items.filter(
    ({ from, to }) => from <= date && date <= to,
  );
  return {
    items: [...corrections, ...leaveRequests],
    hasPendingCorrection: corrections.some(isPending),
    hasPendingLeave: leaveRequests.some(isPending),
  };
}
