import { minutesInDay } from 'date-fns/constants';

import type { AttendanceDay, ShiftPart } from '@/api/schema.gen';
import { formatTime } from '@/lib/format-time';
import { getShiftLength, parseTimeOfDay } from '@/lib/shift-time';
import { countDaysBetween, toSiteTimestamp } from '@/lib/site-time';

// Room for an early arrival and for overtime, so that the bars of one shift line up.
const MINUTES_BEFORE_SHIFT = 90;
const MINUTES_AFTER_SHIFT = 180;

/** Wall-clock minutes from the midnight that starts the day's date. */
interface Span {
  start: number;
  end: number;
}

interface BarSegment {
  left: `${number}%`;
  width: `${number}%`;
}

/** Positions the hours that are due, and the time between the punches, on one track. */
export function layOutShiftBar(
  day: AttendanceDay,
  nowMs: number,
): { due?: BarSegment; attended?: BarSegment } {
  const shift = getShiftSpan(day);
  const due = shift && getDueSpan(shift, day.duePart);
  const attended = getAttendedSpan(day, nowMs);
  const start = Math.min(
    shift ? shift.start - MINUTES_BEFORE_SHIFT : 0,
    attended?.start ?? Infinity,
  );
  const end = Math.max(shift ? shift.end + MINUTES_AFTER_SHIFT : minutesInDay, attended?.end ?? 0);
  const toSegment = (span: Span): BarSegment => ({
    left: `${(100 * (span.start - start)) / (end - start)}%`,
    width: `${(100 * (span.end - span.start)) / (end - start)}%`,
  });
  return { due: due && toSegment(due), attended: attended && toSegment(attended) };
}

function getShiftSpan({ shiftStart, shiftEnd }: AttendanceDay): Span | undefined {
  if (!shiftStart || !shiftEnd) return undefined;
  const start = parseTimeOfDay(shiftStart);
  return { start, end: start + getShiftLength(shiftStart, shiftEnd) };
}

function getDueSpan({ start, end }: Span, duePart: ShiftPart = 'whole'): Span | undefined {
  const midpoint = (start + end) / 2;
  return {
    whole: { start, end },
    firstHalf: { start, end: midpoint },
    secondHalf: { start: midpoint, end },
    none: undefined,
  }[duePart];
}

function getAttendedSpan(day: AttendanceDay, nowMs: number): Span | undefined {
  const firstPunch = day.firstIn ?? day.lastOut;
  if (!firstPunch) return undefined;
  const getMinute = (timestamp: string) =>
    countDaysBetween(day.date, timestamp) * minutesInDay + parseTimeOfDay(formatTime(timestamp));
  const start = getMinute(firstPunch);
  const end = day.isAtWork ? toSiteTimestamp(nowMs, firstPunch) : (day.lastOut ?? firstPunch);
  return { start, end: Math.max(start, getMinute(end)) };
}
