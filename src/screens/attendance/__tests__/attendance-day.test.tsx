import { fireEvent, screen } from '@testing-library/react-native';

import type { AttendanceDayDetail } from '@/api/schema.gen';
import { FakeApi } from '@dev/fakeApi';
import { buildAttendanceDay, buildDayDetail } from '@dev/testing/build-attendance';
import { renderScreen } from '@dev/testing/render-screen';

import { AttendanceDayScreen } from '../AttendanceDayScreen';

const PARAMS = { personId: 'person-9', date: '2027-03-01' };

function renderDay(overrides: Partial<AttendanceDayDetail>, api = new FakeApi()) {
  api.respond('get', '/people/{id}/attendance-days/{date}', buildDayDetail(overrides));
  return renderScreen(AttendanceDayScreen, { api, role: 'hr', params: PARAMS });
}

test('flags punches during leave', async () => {
  await renderDay({
    day: buildAttendanceDay({ hasPunchesDuringLeave: true }),
    leaveTypeNames: ['Annual'],
  });

  expect(await screen.findByText('Punched during leave')).toBeOnTheScreen();
});

test('opens the correction form for a day that has started', async () => {
  const { navigations } = await renderDay({ dayStart: '2020-01-01T01:00:00-06:00' });

  fireEvent.press(await screen.findByRole('button', { name: 'Correct a punch' }));

  expect(navigations).toEqual([{ name: 'CorrectionForm', params: PARAMS }]);
});

test('offers no correction for a future day', async () => {
  await renderDay({ dayStart: '2100-01-01T01:00:00-06:00' });

  await screen.findByText('Priya Nair');
  expect(screen.queryByRole('button', { name: 'Correct a punch' })).toBeNull();
});

test('offers to record leave for an absence', async () => {
  const day = buildAttendanceDay({
    ...PARAMS,
    status: 'absent',
    firstIn: undefined,
    lastOut: undefined,
  });
  const { navigations } = await renderDay({ day, punches: [] });

  fireEvent.press(await screen.findByRole('button', { name: 'Record leave' }));

  expect(navigations).toEqual([{ name: 'RecordLeave', params: PARAMS }]);
});

test("lists only the day's own corrections", async () => {
  const api = new FakeApi().setRows(
    '/punch-corrections',
    ['2027-02-26T16:00', '2027-03-01T17:00'].map((siteTime) => ({
      id: siteTime,
      date: siteTime.slice(0, 10),
      state: 'pending',
      addedPunch: { direction: 'out', at: `${siteTime}:00-06:00` },
    })),
  );

  await renderDay({}, api);

  expect(await screen.findByText(/^Add out/)).toHaveTextContent('Add out 17:00');
});

test('lists a correction from a later page of the history', async () => {
  const correction = {
    id: 'correction-1',
    date: PARAMS.date,
    state: 'approved',
    addedPunch: { direction: 'out', at: '2027-03-01T17:00:00-06:00' },
  };
  const api = new FakeApi().respond('get', '/punch-corrections', ({ query }) =>
    query.cursor ? { items: [correction] } : { items: [], nextCursor: 'page-2' },
  );

  await renderDay({}, api);

  expect(await screen.findByText('Add out 17:00')).toBeOnTheScreen();
});
