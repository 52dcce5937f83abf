import { minutesInDay } from 'date-fns/constants';

import type { AccessWindow } from '@/api/schema.gen';

import { parseTimeOfDay } from './shift-time';
import { formatWeekdays, WEEKDAYS } from './weekdays';

export type TimeRange = Pick<AccessWindow, 'from' | 'to'>;

/** The part of one day that a window covers, in minutes since midnight. */
interface DaySegment {
  startMinute: number;
  endMinute: number;
}

export const WHOLE_DAY: TimeRange = { from: '00:00', to: '24:00' };

export function isWholeDay({ from, to }: TimeRange): boolean {
  return from === WHOLE_DAY.from && to === WHOLE_DAY.to;
}

/** Zero-padded times of day compare correctly as text. */
export function endsNextDay({ from, to }: TimeRange): boolean {
  return to < from;
}

/** Returns the ranges that start on `day`, earliest first. */
export function listDayRanges(windows: readonly AccessWindow[], day: number): TimeRange[] {
  return windows
    .filter((window) => window.day === day)
    .map(({ from, to }) => ({ from, to }))
    .sort((first, second) => parseTimeOfDay(first.from) - parseTimeOfDay(second.from));
}

/** Gives each of `days` exactly `ranges`, and keeps the other days. The result is in day order. */
export function replaceDayRanges(
  windows: readonly AccessWindow[],
  days: readonly number[],
  ranges: readonly TimeRange[],
): AccessWindow[] {
  return WEEKDAYS.flatMap(({ value: day }) => {
    const dayRanges = days.includes(day) ? ranges : listDayRanges(windows, day);
    return dayRanges.map((range) => ({ day, ...range }));
  });
}

/** Returns the allowed parts of `day`, including the end of the previous day's overnight windows. */
export function listDaySegments(windows: readonly AccessWindow[], day: number): DaySegment[] {
  const previousDay = (day + 6) % 7;
  const overnightSegments = listDayRanges(windows, previousDay)
    .filter(endsNextDay)
    .map((range) => ({ startMinute: 0, endMinute: parseTimeOfDay(range.to) }));
  const ownSegments = listDayRanges(windows, day).map((range) => ({
    startMinute: parseTimeOfDay(range.from),
    endMinute: endsNextDay(range) ? minutesInDay : parseTimeOfDay(range.to),
  }));
  return [...overnightSegments, ...ownSegments].filter((segment) => segment.endMinute > 0);
}

/** Formats a day as "08:00–18:00", "All day", "Until 06:00" or "No access". */
export function formatDayHours(windows: readonly AccessWindow[], day: number): string {
  const ranges = listDayRanges(windows, day);
  if (ranges.length > 0) return formatRanges(ranges);
  const overnightEnds = listDayRanges(windows, (day + 6) % 7)
    .filter((range) => endsNextDay(range) && range.to !== '00:00')
    .map((range) => range.to);
  return overnightEnds.length > 0 ? `Until ${overnightEnds.sort().at(-1)}` : 'No access';
}

/** Formats a week as "Mon–Fri 08:00–18:00 · Sat all day", "Any time" or "No hours". */
export function formatWeekHours(windows: readonly AccessWindow[]): string {
  if (windows.length === 0) return 'No hours';
  if (WEEKDAYS.every(({ value }) => listDayRanges(windows, value).some(isWholeDay))) {
    return 'Any time';
  }
  const daysByHours = new Map<string, number[]>();
  for (const { value: day } of WEEKDAYS) {
    const hours = formatRanges(listDayRanges(windows, day)).toLowerCase();
    if (hours) daysByHours.set(hours, [...(daysByHours.get(hours) ?? []), day]);
  }
  return Array.from(daysByHours, ([hours, days]) => `${formatWeekdays(days)} ${hours}`).join(' · ');
}

function formatRanges(ranges: readonly TimeRange[]): string {
  if (ranges.some(isWholeDay)) return 'All day';
  return ranges.map(({ from, to }) => `${from}–${to}`).join(', ');
}
