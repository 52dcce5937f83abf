/**
 * The server sends RFC 3339 timestamps with the site's UTC offset, and calendar dates as
 * `YYYY-MM-DD`. These functions read both as sent, so the phone's time zone never affects them.
 */
import { addDays, differenceInCalendarDays, lightFormat, parseISO } from 'date-fns';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

/** An inclusive range of `YYYY-MM-DD` dates. */
export interface DateRange {
  from: string;
  to: string;
}

/** Returns the `YYYY-MM-DD` part of a date or timestamp. */
export function getDatePart(value: string): string {
  return value.slice(0, 10);
}

/** Converts the date part of `value` to a local `Date`, for calendar arithmetic with date-fns. */
export function parseDate(value: string): Date {
  return parseISO(getDatePart(value));
}

/** Converts a local `Date` to `YYYY-MM-DD`; the inverse of `parseDate`. */
export function toDateString(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the date `dayCount` days after `date`; `dayCount` may be negative. */
export function addDaysToDate(date: string, dayCount: number): string {
  return toDateString(addDays(parseDate(date), dayCount));
}

/** Returns the number of calendar days from `from` to `to`; negative if `to` is earlier. */
export function countDaysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseDate(to), parseDate(from));
}

/** Expresses the instant `epochMs` in the UTC offset of `referenceTimestamp`. */
export function toSiteTimestamp(epochMs: number, referenceTimestamp: string): string {
  const [offset = 'Z', sign, hours = 0, minutes = 0] =
    referenceTimestamp.match(/([+-])(\d\d):(\d\d)$/) ?? [];
  const offsetMinutes = (sign === '-' ? -1 : 1) * (Number(hours) * minutesInHour + Number(minutes));
  const wallClock = new Date(epochMs + offsetMinutes * millisecondsInMinute);
  return wallClock.toISOString().slice(0, 19) + offset;
}

/** Formats -360 as "-06:00", which `toSiteTimestamp` accepts as its reference. */
export function formatUtcOffset(offsetMin: number): string {
  const hours = String(Math.floor(Math.abs(offsetMin) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMin) % 60).padStart(2, '0');
  return `${offsetMin < 0 ? '-' : '+'}${hours}:${minutes}`;
}
