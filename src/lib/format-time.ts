import { format } from 'date-fns';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

import { formatCount, formatNumber } from './format-text';
import { countDaysBetween, parseDate, toSiteTimestamp, type DateRange } from './site-time';

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** Formats a timestamp as "09:25". */
export function formatTime(timestamp: string): string {
  return timestamp.slice(11, 16);
}

/** Formats a timestamp as "09:25:07". */
export function formatTimeWithSeconds(timestamp: string): string {
  return timestamp.slice(11, 19);
}

/** Formats a date or timestamp as "Tue 19 Jan". */
export function formatDate(value: string): string {
  return format(parseDate(value), 'EEE d MMM');
}

/** Formats a date or timestamp as "19 Jan". */
export function formatShortDate(value: string): string {
  return format(parseDate(value), 'd MMM');
}

/** Formats a date or timestamp as "19 Jan 2027". */
export function formatDateWithYear(value: string): string {
  return format(parseDate(value), 'd MMM yyyy');
}

/** Formats a month (`YYYY-MM`), date or timestamp as "January 2027". */
export function formatMonth(value: string): string {
  return format(parseDate(value), 'MMMM yyyy');
}

/** Formats a timestamp as "Tue 19 Jan, 09:25". */
export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** Names the day of `value` as seen from the site date `today`: "Yesterday", "Tue 19 Jan". */
export function formatRelativeDate(value: string, today: string): string {
  const label = RELATIVE_DAY_LABELS[countDaysBetween(today, value)];
  return label ?? (isSameYear(value, today) ? formatDate(value) : formatDateWithYear(value));
}

/** Like `formatRelativeDate`, with today taken from `nowMs` in the timestamp's own UTC offset. */
export function formatDay(timestamp: string, nowMs: number): string {
  return formatRelativeDate(timestamp, toSiteTimestamp(nowMs, timestamp));
}

/** Formats a timestamp as "Today, 09:25" or "Tue 19 Jan, 09:25". */
export function formatDayAndTime(timestamp: string, nowMs: number): string {
  return `${formatDay(timestamp, nowMs)}, ${formatTime(timestamp)}`;
}

/** Formats the distance from `nowMs`: "Just now", "2 min ago", "in 2 h", "3 days ago". */
export function formatRelativeTime(timestamp: string, nowMs: number): string {
  const differenceMs = Date.parse(timestamp) - nowMs;
  const minutes = Math.floor(Math.abs(differenceMs) / millisecondsInMinute);
  if (minutes === 0) return 'Just now';
  const distance = formatLargestUnit(minutes);
  return differenceMs > 0 ? `in ${distance}` : `${distance} ago`;
}

/** Formats a range as "7–8 Jan" or "28 Jan – 3 Feb", with years if it spans more than one. */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatShortDate(from);
  if (!isSameYear(from, to)) return `${formatDateWithYear(from)} – ${formatDateWithYear(to)}`;
  if (!isSameMonth(from, to)) return `${formatShortDate(from)} – ${formatShortDate(to)}`;
  return `${parseDate(from).getDate()}–${formatShortDate(to)}`;
}

/** Formats a non-negative number of minutes as "8h 35m", "1h" or "15m". */
export function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / minutesInHour);
  const minutes = roundedMinutes % minutesInHour;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${formatNumber(hours)}h` : `${formatNumber(hours)}h ${minutes}m`;
}

/** Formats a non-negative number of seconds as "42s" or "2m 5s"; from one hour, as "1h 5m". */
export function formatSeconds(totalSeconds: number): string {
  const roundedSeconds = Math.round(totalSeconds);
  const minutes = Math.floor(roundedSeconds / 60);
  const seconds = roundedSeconds % 60;
  if (minutes === 0) return `${seconds}s`;
  if (seconds === 0 || minutes >= minutesInHour) return formatDuration(minutes);
  return `${minutes}m ${seconds}s`;
}

function formatLargestUnit(minutes: number): string {
  if (minutes < minutesInHour) return `${minutes} min`;
  if (minutes < minutesInDay) return `${Math.floor(minutes / minutesInHour)} h`;
  return formatCount(Math.floor(minutes / minutesInDay), 'day');
}

export function isSameYear(left: string, right: string): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

function isSameMonth(left: string, right: string): boolean {
  return left.slice(0, 7) === right.slice(0, 7);
}
