import { buildAlarm } from '@dev/testing/build-alarm';

import { matchesAlarmFilters, mergeAlarms } from '../alarm-list';

test('mergeAlarms sorts by state and then newest first', () => {
  const resolved = buildAlarm({ id: 'resolved', state: 'resolved' });
  const older = buildAlarm({ id: 'older', raisedAt: '2027-03-01T08:00:00-06:00' });
  const newer = buildAlarm({ id: 'newer', raisedAt: '2027-03-01T09:00:00-06:00' });

  expect(mergeAlarms([resolved, older], [newer])).toEqual([newer, older, resolved]);
});

test('mergeAlarms keeps the later state of an alarm that two lists hold', () => {
  const resolved = buildAlarm({ state: 'resolved' });

  expect(mergeAlarms([resolved], [buildAlarm({ state: 'open' })])).toEqual([resolved]);
});

test('matchesAlarmFilters compares site dates, not UTC dates', () => {
  const alarm = buildAlarm({ raisedAt: '2027-02-28T23:30:00-06:00' });

  expect(matchesAlarmFilters(alarm, { dates: { from: '2027-02-28', to: '2027-02-28' } })).toBe(
    true,
  );
  expect(matchesAlarmFilters(alarm, { dates: { from: '2027-03-01', to: '2027-03-01' } })).toBe(
    false,
  );
});
