import { addMonthsToMonth, getMonthRange, listMonthWeeks, listWeekDates } from '../calendar';

test('a Sunday ends its week', () => {
  expect(listWeekDates('2027-03-07')[0]).toBe('2027-03-01');
});

test('a month that starts on a Sunday covers six weeks', () => {
  const mondays = listMonthWeeks('2027-08').map((week) => week[0]);

  expect(mondays).toEqual([
    '2027-07-26',
    '2027-08-02',
    '2027-08-09',
    '2027-08-16',
    '2027-08-23',
    '2027-08-30',
  ]);
});

test('a month range includes a leap day', () => {
  expect(getMonthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('the month before January is in the previous year', () => {
  expect(addMonthsToMonth('2027-01', -1)).toBe('2026-12');
});
