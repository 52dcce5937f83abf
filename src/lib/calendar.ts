import { addMonths, eachWeekOfInterval, endOfMonth, startOfISOWeek } from 'date-fns';

import { addDaysToDate, parseDate, toDateString, type DateRange } from './site-time';
import { WEEKDAYS } from './weekdays';

/** Returns the `YYYY-MM` of a date or timestamp. */
export function getMonthPart(value: string): string {
  return value.slice(0, 7);
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  return getMonthPart(toDateString(addMonths(parseDate(month), monthCount)));
}

export function getMonthRange(month: string): DateRange {
  return { from: `${month}-01`, to: toDateString(endOfMonth(parseDate(month))) };
}

/** Returns the dates from Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const monday = toDateString(startOfISOWeek(parseDate(date)));
  return WEEKDAYS.map((_, index) => addDaysToDate(monday, index));
}

/** Returns the whole weeks that cover `month`, so the first and last can reach other months. */
export function listMonthWeeks(month: string): string[][] {
  const start = parseDate(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map((monday) =>
    listWeekDates(toDateString(monday)),
  );
}
