import { minutesInDay, minutesInHour } from 'date-fns/constants';

/** Returns the minutes since midnight of `HH:mm`. */
export function parseTimeOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * minutesInHour + Number(timeOfDay.slice(3, 5));
}

/** Returns a shift's length in minutes. An `end` before `start` is on the next day. */
export function getShiftLength(start: string, end: string): number {
  return parseTimeOfDay(end) - parseTimeOfDay(start) + (end < start ? minutesInDay : 0);
}
