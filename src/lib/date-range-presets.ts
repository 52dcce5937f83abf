import { startOfISOWeek, startOfMonth } from 'date-fns';

import { formatDateRange } from './format-time';
import { addDaysToDate, parseDate, toDateString, type DateRange } from './site-time';

export interface DateRangePreset {
  label: string;
  range: DateRange;
}

/** Returns the standard ranges that end on or before the site date `today`. */
export function getDateRangePresets(today: string) {
  const yesterday = addDaysToDate(today, -1);
  const weekStart = toDateString(startOfISOWeek(parseDate(today)));
  const lastMonthEnd = addDaysToDate(getMonthStart(today), -1);
  return {
    today: { label: 'Today', range: { from: today, to: today } },
    yesterday: { label: 'Yesterday', range: { from: yesterday, to: yesterday } },
    last7Days: { label: 'Last 7 days', range: { from: addDaysToDate(today, -6), to: today } },
    lastWeek: {
      label: 'Last week',
      range: { from: addDaysToDate(weekStart, -7), to: addDaysToDate(weekStart, -1) },
    },
    last30Days: { label: 'Last 30 days', range: { from: addDaysToDate(today, -29), to: today } },
    thisMonth: { label: 'This month', range: { from: getMonthStart(today), to: today } },
    lastMonth: {
      label: 'Last month',
      range: { from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
    },
  } satisfies Record<string, DateRangePreset>;
}

/** Returns the first preset whose dates equal `range`. */
export function findDateRangePreset(range: DateRange, today: string): DateRangePreset | undefined {
  return Object.values(getDateRangePresets(today)).find(
    (preset) => preset.range.from === range.from && preset.range.to === range.to,
  );
}

/** Names `range` by its preset ("Last 7 days"), or else by its dates. */
export function describeDateRange(range: DateRange, today: string): string {
  return findDateRangePreset(range, today)?.label ?? formatDateRange(range);
}

function getMonthStart(date: string): string {
  return toDateString(startOfMonth(parseDate(date)));
}
