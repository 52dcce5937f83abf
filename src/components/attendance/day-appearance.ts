import type { AttendanceDay, AttendanceStatus, OvertimeState } from '@/api/schema.gen';
import type { Tone } from '@/theme/theme';

export interface DayAppearance {
  label: string;
  tone: Tone;
}

export const STATUS_APPEARANCE: Record<AttendanceStatus, DayAppearance> = {
  present: { label: 'Present', tone: 'success' },
  absent: { label: 'Absent', tone: 'danger' },
  leave: { label: 'Leave', tone: 'violet' },
  incomplete: { label: 'Incomplete', tone: 'info' },
  weekOff: { label: 'Week off', tone: 'neutral' },
  holiday: { label: 'Holiday', tone: 'neutral' },
};

export const LATE_APPEARANCE: DayAppearance = { label: 'Late', tone: 'accent' };

export const OVERTIME_APPEARANCE: Record<OvertimeState, DayAppearance> = {
  pending: { label: 'Pending', tone: 'accent' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

/** Returns the tag of a day. `today` is the site's date. */
export function getDayAppearance(day: AttendanceDay, today: string): DayAppearance {
  const isHalfDay = day.leaveDays === 0.5;
  if (day.status === 'present' && day.lateMin > 0)
    return { ...LATE_APPEARANCE, label: 'Present · late' };
  if (day.status === 'absent' && isHalfDay)
    return { ...STATUS_APPEARANCE.absent, label: 'Absent · half day' };
  if (day.status) return STATUS_APPEARANCE[day.status];
  if (isHalfDay) return { ...STATUS_APPEARANCE.leave, label: 'Half-day leave' };
  if (!day.shiftStart) return { label: 'No shift', tone: 'neutral' };
  return { label: day.date > today ? 'Scheduled' : 'Not in yet', tone: 'neutral' };
}

export function hasPunches(day: AttendanceDay): boolean {
  return Boolean(day.firstIn ?? day.lastOut);
}
