import { array, object, ref, string } from 'yup';

import { isWholeDay, WHOLE_DAY, type TimeRange } from '@/lib/access-windows';

const DEFAULT_RANGE: TimeRange = { from: '08:00', to: '18:00' };

interface DayHoursValues {
  mode: 'none' | 'ranges' | 'wholeDay';
  /** A time picker has no 24:00, so here a range that ends at midnight ends at 00:00. */
  ranges: TimeRange[];
  days: number[];
}

const rangeSchema = object({
  from: string().required('Choose a time.'),
  to: string()
    .required('Choose a time.')
    .when('from', {
      is: (from: string) => from && from !== '00:00',
      then: (schema) => schema.notOneOf([ref('from')], 'Choose a different time.'),
    }),
});

export const dayHoursSchema = object({
  ranges: array().when('mode', { is: 'ranges', then: (schema) => schema.of(rangeSchema) }),
  days: array().min(1, 'Choose at least one day.'),
});

export function toDayHoursValues(day: number, ranges: TimeRange[]): DayHoursValues {
  if (ranges.length === 0) return { mode: 'none', ranges: [DEFAULT_RANGE], days: [day] };
  if (ranges.some(isWholeDay)) return { mode: 'wholeDay', ranges: [DEFAULT_RANGE], days: [day] };
  return {
    mode: 'ranges',
    ranges: ranges.map(({ from, to }) => ({ from, to: to === '24:00' ? '00:00' : to })),
    days: [day],
  };
}

export function toTimeRanges({ mode, ranges }: DayHoursValues): TimeRange[] {
  if (mode === 'none') return [];
  if (mode === 'wholeDay') return [WHOLE_DAY];
  return ranges.map(({ from, to }) => ({ from, to: to === '00:00' ? '24:00' : to }));
}
