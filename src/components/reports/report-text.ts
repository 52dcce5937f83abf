import { minutesInHour } from 'date-fns/constants';

import type { ReportChart, ReportFigure } from '@/api/schema.gen';
import { formatNumber } from '@/lib/format-text';
import { formatDuration, formatSeconds } from '@/lib/format-time';

const MIN_ROUNDED_HOURS = 1000;

/** Rounds a total of MIN_ROUNDED_HOURS or more to whole hours, so that it fits its tile. */
function formatTotalMinutes(minutes: number): string {
  const hours = Math.round(minutes / minutesInHour);
  return formatDuration(hours < MIN_ROUNDED_HOURS ? minutes : hours * minutesInHour);
}

const FORMATTERS_BY_UNIT = {
  count: formatNumber,
  minutes: formatTotalMinutes,
  seconds: formatSeconds,
};

export function formatFigure({ value, unit }: ReportFigure): string {
  return value === undefined ? '–' : FORMATTERS_BY_UNIT[unit](value);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function hasChartData({ bars }: ReportChart): boolean {
  return bars.length > 1 && bars.some((bar) => sumValues(bar.values) > 0);
}

/** Gives a screen reader the chart's title and its highest bar. */
export function describeChart({ title, bars }: ReportChart): string {
  const highestBar = bars.reduce((highest, bar) =>
    sumValues(bar.values) > sumValues(highest.values) ? bar : highest,
  );
  return `${title}. Highest: ${highestBar.label}, ${formatNumber(sumValues(highestBar.values))}.`;
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000 ? `${kilobytes} kB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}
