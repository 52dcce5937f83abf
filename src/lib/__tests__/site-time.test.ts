import { addDaysToDate, countDaysBetween, toSiteTimestamp } from '../site-time';

describe('toSiteTimestamp', () => {
  it.each([
    ['Z', '2027-03-01T02:00:00Z'],
    ['-03:30', '2027-02-28T22:30:00-03:30'],
    ['+05:45', '2027-03-01T07:45:00+05:45'],
  ])('expresses an instant at offset %s', (offset, expected) => {
    expect(
      toSiteTimestamp(Date.parse('2027-03-01T02:00:00Z'), `2027-01-01T00:00:00${offset}`),
    ).toBe(expected);
  });
});

describe('addDaysToDate', () => {
  it('steps back to a leap day', () => {
    expect(addDaysToDate('2028-03-01', -1)).toBe('2028-02-29');
  });
});

describe('countDaysBetween', () => {
  it('counts whole days across a clock change', () => {
    expect(countDaysBetween('2027-03-01', '2027-04-10')).toBe(40);
  });
});
