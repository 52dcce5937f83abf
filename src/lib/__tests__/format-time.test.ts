import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDay,
  formatDuration,
  formatMonth,
  formatRelativeDate,
  formatRelativeTime,
  formatSeconds,
} from '../format-time';

describe('formatDateTime', () => {
  it.each(['-11:00', 'Z', '+05:45', '+14:00'])(
    'keeps the wall-clock time at offset %s',
    (offset) => {
      expect(formatDateTime(`2027-01-19T23:59:59.123456${offset}`)).toBe('Tue 19 Jan, 23:59');
    },
  );
});

describe('formatDate', () => {
  it('formats a calendar date', () => {
    expect(formatDate('2027-03-01')).toBe('Mon 1 Mar');
  });
});

describe('formatMonth', () => {
  it.each(['2027-01', '2027-01-31', '2027-01-31T23:30:00-08:00'])('accepts %s', (value) => {
    expect(formatMonth(value)).toBe('January 2027');
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-01', 'Today'],
    ['2026-12-31', 'Yesterday'],
    ['2027-01-02', 'Tomorrow'],
    ['2027-01-19', 'Tue 19 Jan'],
    ['2026-12-30', '30 Dec 2026'],
  ])('names %s as %s on 1 January 2027', (date, expected) => {
    expect(formatRelativeDate(date, '2027-01-01')).toBe(expected);
  });
});

describe('formatDay', () => {
  it('says Today while the site is still on the previous UTC date', () => {
    expect(formatDay('2027-03-01T09:25:00-06:00', Date.parse('2027-03-02T05:59:00Z'))).toBe(
      'Today',
    );
  });

  it('says Yesterday from midnight at the site', () => {
    expect(formatDay('2027-03-01T23:59:00+05:30', Date.parse('2027-03-01T18:30:00Z'))).toBe(
      'Yesterday',
    );
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['2027-03-01T11:59:01-06:00', 'Just now'],
    ['2027-03-01T12:00:40-06:00', 'Just now'],
    ['2027-03-01T11:58:00-06:00', '2 min ago'],
    ['2027-03-01T12:25:00-06:00', 'in 25 min'],
    ['2027-03-01T14:10:00-06:00', 'in 2 h'],
    ['2027-02-28T12:00:00-06:00', '1 day ago'],
  ])('formats %s as %s at noon', (timestamp, expected) => {
    expect(formatRelativeTime(timestamp, Date.parse('2027-03-01T18:00:00Z'))).toBe(expected);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-07', '2027-01-07', '7 Jan'],
    ['2027-01-07', '2027-01-08', '7–8 Jan'],
    ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
    ['2026-01-28', '2027-01-03', '28 Jan 2026 – 3 Jan 2027'],
  ])('formats %s to %s as %s', (from, to, expected) => {
    expect(formatDateRange({ from, to })).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0m'],
    [15, '15m'],
    [59.6, '1h'],
    [515, '8h 35m'],
    [60_001, '1,000h 1m'],
  ])('formats %d minutes as %s', (minutes, expected) => {
    expect(formatDuration(minutes)).toBe(expected);
  });
});

describe('formatSeconds', () => {
  it.each([
    [42, '42s'],
    [120, '2m'],
    [125, '2m 5s'],
    [3905, '1h 5m'],
  ])('formats %d seconds as %s', (seconds, expected) => {
    expect(formatSeconds(seconds)).toBe(expected);
  });
});
