import type { AttendanceDayDetail } from '@/api/schema.gen';
import { EmptyState } from '@/components/shared';
import { formatTime } from '@/lib/format-time';

function describeDay({ day, duty, leaveTypeNames }: AttendanceDayDetail): string {
  switch (day.status) {
    case 'absent':
      return 'The shift ended without a punch, so the day counts as absent.';
    case 'leave':
      return `The day is approved leave: ${leaveTypeNames.join(' and ')}.`;
    case 'holiday':
      return `The day is a holiday: ${day.holidayName}.`;
    case 'weekOff':
      return "The day is one of the shift's week-off days.";
    default:
      return duty
        ? `Without a punch by ${formatTime(duty.end)}, the day will count as absent.`
        : 'Someone without a shift is never absent.';
  }
}

export function NoPunches({ detail }: { detail: AttendanceDayDetail }) {
  return (
    <EmptyState
      isCompact
      illustration="calendar"
      title="No punches"
      message={describeDay(detail)}
    />
  );
}
