/** Puts the server's figures into words. Nothing here computes a figure. */
import { minutesInHour } from 'date-fns/constants';

import type { AttendanceDayDetail } from '@/api/schema.gen';
import { formatCount } from '@/lib/format-text';
import { formatDuration, formatShortDate, formatTime } from '@/lib/format-time';
import { getDatePart } from '@/lib/site-time';

interface FigureExplanation {
  label: 'Worked' | 'Late' | 'Left early' | 'Overtime';
  minutes: number;
  text: string;
}

const AWAITING_OUT = 'Counted once the day ends with an out punch.';

/** Formats a punch as "06:00", or as "06:00 on 2 Mar" when it is not on the day's own `date`. */
export function formatPunchTime(timestamp: string, date: string): string {
  const time = formatTime(timestamp);
  return getDatePart(timestamp) === date ? time : `${time} on ${formatShortDate(timestamp)}`;
}

export function isOutPunchMissing({ punches }: AttendanceDayDetail): boolean {
  return punches.filter((punch) => !punch.ignoredReason).at(-1)?.direction === 'in';
}

export function explainFigures(detail: AttendanceDayDetail): FigureExplanation[] {
  const { day, shift } = detail;
  const worked = { label: 'Worked', minutes: day.workedMin, text: explainWorked(detail) } as const;
  if (!shift) return [worked];
  return [
    worked,
    { label: 'Late', minutes: day.lateMin, text: explainLate(detail, shift.graceMin) },
    { label: 'Left early', minutes: day.earlyMin, text: explainEarly(detail) },
    {
      label: 'Overtime',
      minutes: day.overtimeMin,
      text: explainOvertime(detail, shift.overtimeAfterMin),
    },
  ];
}

function describeMinutes(minutes: number): string {
  return minutes < minutesInHour ? formatCount(minutes, 'minute') : formatDuration(minutes);
}

function describeDayOff({ day, isWeekOff }: AttendanceDayDetail): string {
  if (day.holidayName) return 'a holiday';
  return isWeekOff ? 'a week-off day' : 'a day of leave';
}

function describeGrace(graceMin: number): string {
  if (graceMin === 0) return 'no grace';
  return graceMin === 1 ? "1 minute's grace" : `${graceMin} minutes' grace`;
}

function explainWorked({ day, workedTimeMethod }: AttendanceDayDetail): string {
  if (!day.firstIn) return 'There is no in punch to count from.';
  if (!day.lastOut) return 'Counted once there is an out punch.';
  if (workedTimeMethod === 'pairs')
    return 'The time from each in to the out after it, added up; breaks do not count.';
  const firstIn = formatPunchTime(day.firstIn, day.date);
  const lastOut = formatPunchTime(day.lastOut, day.date);
  const hasClockChange = day.firstIn.slice(19) !== day.lastOut.slice(19);
  return `First in at ${firstIn} to last out at ${lastOut}, breaks included${hasClockChange ? '; the clocks changed in between' : ''}.`;
}

function explainLate(detail: AttendanceDayDetail, graceMin: number): string {
  const { day, duty } = detail;
  if (!duty) return `Nobody is late on ${describeDayOff(detail)}.`;
  if (!day.firstIn) return 'There is no in punch to compare with the shift.';
  const outcome = day.lateMin > 0 ? `${describeMinutes(day.lateMin)} late` : 'on time';
  return `In at ${formatPunchTime(day.firstIn, day.date)}; shift ${formatTime(duty.start)} with ${describeGrace(graceMin)}; ${outcome}.`;
}

function explainEarly(detail: AttendanceDayDetail): string {
  const { day, duty } = detail;
  if (!duty) return `Nobody leaves early on ${describeDayOff(detail)}.`;
  if (!day.lastOut || isOutPunchMissing(detail)) return AWAITING_OUT;
  const outcome = day.earlyMin > 0 ? `${describeMinutes(day.earlyMin)} early` : 'not early';
  return `Out at ${formatPunchTime(day.lastOut, day.date)}; shift ends ${formatTime(duty.end)}; ${outcome}.`;
}

function explainOvertime(detail: AttendanceDayDetail, overtimeAfterMin: number): string {
  const { day, duty } = detail;
  if (isOutPunchMissing(detail)) return AWAITING_OUT;
  const due = duty
    ? `shift ${formatDuration(duty.lengthMin)}`
    : `no hours due on ${describeDayOff(detail)}`;
  const threshold =
    overtimeAfterMin > 0
      ? `, then ${describeMinutes(overtimeAfterMin)} before overtime starts`
      : '';
  const outcome =
    day.overtimeMin > 0 ? `${describeMinutes(day.overtimeMin)} of overtime` : 'no overtime';
  return `Worked ${formatDuration(day.workedMin)}; ${due}${threshold}; ${outcome}.`;
}
