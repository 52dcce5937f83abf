import {
  formatDayHours,
  formatWeekHours,
  listDaySegments,
  replaceDayRanges,
  WHOLE_DAY,
} from '../access-windows';

const OFFICE_HOURS = { from: '08:00', to: '18:00' };
const SATURDAY_NIGHT = [{ day: 6, from: '22:00', to: '06:00' }];

test('an overnight window is drawn on both days, across the end of the week', () => {
  expect(listDaySegments(SATURDAY_NIGHT, 6)).toEqual([{ startMinute: 1320, endMinute: 1440 }]);
  expect(listDaySegments(SATURDAY_NIGHT, 0)).toEqual([{ startMinute: 0, endMinute: 360 }]);
});

test('the day after an overnight window is not described as having no access', () => {
  expect(formatDayHours(SATURDAY_NIGHT, 0)).toBe('Until 06:00');
});

test('replacing the hours of some days keeps the other days', () => {
  const windows = [...SATURDAY_NIGHT, { day: 1, ...WHOLE_DAY }];

  expect(replaceDayRanges(windows, [1, 2], [OFFICE_HOURS])).toEqual([
    { day: 1, ...OFFICE_HOURS },
    { day: 2, ...OFFICE_HOURS },
    ...SATURDAY_NIGHT,
  ]);
});

test.each([
  ['No hours', []],
  ['Any time', replaceDayRanges([], [0, 1, 2, 3, 4, 5, 6], [WHOLE_DAY])],
  [
    'Mon–Fri 08:00–18:00 · Sat all day',
    replaceDayRanges([{ day: 6, ...WHOLE_DAY }], [1, 2, 3, 4, 5], [OFFICE_HOURS]),
  ],
])('a week is summarised as "%s"', (expected, windows) => {
  expect(formatWeekHours(windows)).toBe(expected);
});
