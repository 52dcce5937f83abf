import { formatAge, formatRecentTime } from '../recent-time';

const NOW_MS = Date.parse('2027-03-01T10:00:00-06:00');

test.each([
  ['2027-03-01T10:03:00-06:00', 'Just now'],
  ['2027-03-01T09:58:00-06:00', '2 min ago'],
  ['2027-03-01T08:15:00-06:00', '08:15'],
  ['2027-02-28T23:30:00-06:00', '28 Feb, 23:30'],
])('formatRecentTime formats %s as %s', (timestamp, expected) => {
  expect(formatRecentTime(timestamp, NOW_MS)).toBe(expected);
});

test.each([
  ['2027-03-01T10:00:05-06:00', 'just now'],
  ['2027-03-01T09:59:18-06:00', '42 seconds ago'],
  ['2027-03-01T09:57:00-06:00', '3 min ago'],
])('formatAge formats %s as %s', (timestamp, expected) => {
  expect(formatAge(timestamp, NOW_MS)).toBe(expected);
});
