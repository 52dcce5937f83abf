import type { AttendanceDayDetail } from '@/api/schema.gen';
import { useLeaveAction } from '@/components/leave/use-leave-action';
import { EmptyState } from '@/components/shared';
import { useNow } from '@/hooks/use-now';

import { formatPunchTime } from './explain-figures';

function describeDay(
  { day, duty, dayStart, leaveTypeNames }: AttendanceDayDetail,
  nowMs: number,
): { title: string; message: string } {
  switch (day.status) {
    case 'absent':
      return {
        title: 'No punches',
        message: 'The shift ended without a punch, so the day counts as absent.',
      };
    case 'leave':
      return {
        title: 'On leave',
        message: `The whole day is approved leave (${leaveTypeNames.join(' and ')}).`,
      };
    case 'holiday':
      return { title: day.holidayName ?? 'Holiday', message: 'No hours are due on a holiday.' };
    case 'weekOff':
      return { title: 'Day off', message: 'No hours are due on a week-off day.' };
  }
  if (!duty) return { title: 'No punches', message: 'Someone without a shift is never absent.' };
  if (nowMs < Date.parse(dayStart)) {
    return { title: 'Still to come', message: 'Punches appear here on the day.' };
  }
  return {
    title: 'No punches yet',
    message: `Without a punch by ${formatPunchTime(duty.end, day.date)}, the day will count as absent.`,
  };
}

interface NoPunchesProps {
  detail: AttendanceDayDetail;
  hasPendingLeave: boolean;
}

/** Says why a day has no punches, and offers leave for a day on which hours are due. */
export function NoPunches({ detail, hasPendingLeave }: NoPunchesProps) {
  const { day, duty, shift } = detail;
  const leaveAction = useLeaveAction(day.personId, day.date);
  const isWorkingDay = shift ? duty !== undefined : day.status === undefined;
  return (
    <EmptyState
      isCompact
      illustration="calendar"
      {...describeDay(detail, useNow())}
      action={isWorkingDay && !hasPendingLeave ? leaveAction : undefined}
    />
  );
}
