import type { AttendanceDayDetail } from '@/api/schema.gen';
import { buildAttendanceDay, buildDayDetail, buildPunch } from '@dev/testing/build-attendance';

import { explainFigures } from '../explain-figures';

function getTextsByLabel(overrides: Partial<AttendanceDayDetail> = {}) {
  return Object.fromEntries(
    explainFigures(buildDayDetail(overrides)).map(({ label, text }) => [label, text]),
  );
}

test('explains each figure of an ordinary day', () => {
  expect(getTextsByLabel()).toEqual({
    Worked: 'First in at 09:25 to last out at 18:30, breaks included.',
    Late: "In at 09:25; shift 09:00 with 10 minutes' grace; 15 minutes late.",
    'Left early': 'Out at 18:30; shift ends 17:00; not early.',
    Overtime:
      'Worked 9h 5m; shift 8h, then 30 minutes before overtime starts; 35 minutes of overtime.',
  });
});

test('names the date of an out punch on the next day', () => {
  const day = buildAttendanceDay({ lastOut: '2027-03-02T02:00:00-06:00' });

  expect(getTextsByLabel({ day }).Worked).toContain('last out at 02:00 on 2 Mar');
});

test('mentions a clock change between the punches', () => {
  const day = buildAttendanceDay({
    date: '2027-03-13',
    firstIn: '2027-03-13T22:00:00-06:00',
    lastOut: '2027-03-14T06:00:00-05:00',
  });

  expect(getTextsByLabel({ day }).Worked).toContain('the clocks changed');
});

test('waits for an out punch while the last punch is an in', () => {
  const punches = [
    buildPunch('in', '09:25'),
    buildPunch('out', '12:00'),
    buildPunch('in', '12:45'),
  ];

  expect(getTextsByLabel({ punches })['Left early']).toBe(
    'Counted once the day ends with an out punch.',
  );
});

test('says that no hours are due on a week-off day', () => {
  expect(getTextsByLabel({ duty: undefined, isWeekOff: true }).Overtime).toContain(
    'no hours due on a week-off day',
  );
});

test('explains only worked time without a shift', () => {
  expect(Object.keys(getTextsByLabel({ shift: undefined, duty: undefined }))).toEqual(['Worked']);
});
