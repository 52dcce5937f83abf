import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';

import { formatCount } from './format-text';
import { formatRelativeTime, formatShortDate, formatTime } from './format-time';
import { getDatePart, toSiteTimestamp } from './site-time';

/** True if `timestamp` and `nowMs` are on the same date in the timestamp's own UTC offset. */
export function isSiteToday(timestamp: string, nowMs: number): boolean {
  return getDatePart(timestamp) === getDatePart(toSiteTimestamp(nowMs, timestamp));
}

/** Formats a timestamp as "09:25" on its own day, and as "19 Jan, 09:25" afterwards. */
export function formatCompactTime(timestamp: string, nowMs: number): string {
  const time = formatTime(timestamp);
  return isSiteToday(timestamp, nowMs) ? time : `${formatShortDate(timestamp)}, ${time}`;
}

/** Formats a past event as "Just now" or "2 min ago" for an hour, and then by its time. */
export function formatRecentTime(timestamp: string, nowMs: number): string {
  const eventMs = Date.parse(timestamp);
  if (nowMs - eventMs >= millisecondsInHour) return formatCompactTime(timestamp, nowMs);
  // The phone's clock may be behind the server's.
  return formatRelativeTime(timestamp, Math.max(nowMs, eventMs));
}

/** Formats the age of a past event, in seconds for its first minute: "42 seconds ago". */
export function formatAge(timestamp: string, nowMs: number): string {
  const seconds = Math.floor((nowMs - Date.parse(timestamp)) / millisecondsInSecond);
  if (seconds < 1) return 'just now';
  if (seconds < 60) return `${formatCount(seconds, 'second')} ago`;
  return formatRelativeTime(timestamp, nowMs);
}
