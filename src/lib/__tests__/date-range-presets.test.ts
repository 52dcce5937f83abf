import { describeDateRange, getDateRangePresets } from '../date-range-presets';

describe('getDateRangePresets', () => {
  it.each([
    ['last7Days', '2027-01-13', '2027-01-19'],
    ['lastWeek', '2027-01-11', '2027-01-17'],
    ['thisMonth', '2027-01-01', '2027-01-19'],
    ['lastMonth', '2026-12-01', '2026-12-31'],
  ])('computes %s on Tuesday 19 January', (name, from, to) => {
    expect(getDateRangePresets('2027-01-19')[name].range).toEqual({ from, to });
  });
});

describe('describeDateRange', () => {
  it('names a range that equals a preset', () => {
    expect(describeDateRange({ from: '2027-01-18', to: '2027-01-18' }, '2027-01-19')).toBe(
      'Yesterday',
    );
  });

  it('gives the dates of any other range', () => {
    expect(describeDateRange({ from: '2027-01-07', to: '2027-01-08' }, '2027-01-19')).toBe(
      '7–8 Jan',
    );
  });
});
