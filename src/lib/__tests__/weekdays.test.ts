import { formatWeekdays } from '../weekdays';

describe('formatWeekdays', () => {
  it.each([
    [[], 'None'],
    [[0, 6], 'Sat, Sun'],
    [[5, 4, 3, 2, 1], 'Mon–Fri'],
    [[1, 3, 5], 'Mon, Wed, Fri'],
    [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  ])('formats %j as %s', (days, expected) => {
    expect(formatWeekdays(days)).toBe(expected);
  });
});
