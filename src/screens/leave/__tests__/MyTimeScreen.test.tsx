import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi';
import { buildAttendanceDay } from '@dev/testing/build-attendance';
import { buildProfile, buildProfileSite } from '@dev/testing/build-profile';
import { renderScreen } from '@dev/testing/render-screen';

import { MyTimeScreen } from '../MyTimeScreen';

const TWO_SITE_PROFILE = buildProfile('host', [
  buildProfileSite(),
  buildProfileSite({ id: 'site-2', name: 'Harbour Depot', lat: 39.26, lng: -76.58 }),
]);

test('the position tags the site that the user is at', async () => {
  await renderScreen(MyTimeScreen, {
    profile: TWO_SITE_PROFILE,
    device: { position: { lat: 39.27, lng: -76.59 } },
  });

  expect(await screen.findByText('Harbour Depot')).toBeOnTheScreen();
});

test('the user picks the site when location is denied', async () => {
  await renderScreen(MyTimeScreen, {
    profile: TWO_SITE_PROFILE,
    device: { deniedPermissions: ['location'] },
  });
  await screen.findByText('Turn on location');

  fireEvent.press(screen.getByText('Riverside HQ'));
  fireEvent.press(await screen.findByText('Harbour Depot'));

  expect(await screen.findByRole('button', { name: /Harbour Depot/ })).toBeOnTheScreen();
});

test('an incomplete day has a prompt unless its correction is waiting', async () => {
  const api = new FakeApi()
    .setRows(
      '/attendance-days',
      ['2027-02-25', '2027-02-26'].map((date) =>
        buildAttendanceDay({ date, status: 'incomplete', lastOut: undefined }),
      ),
    )
    .setRows('/punch-corrections', [
      {
        id: 'correction-1',
        date: '2027-02-25',
        state: 'pending',
        addedPunch: { direction: 'out', at: '2027-02-25T17:00:00-06:00' },
      },
    ]);
  await renderScreen(MyTimeScreen, { api, role: 'host' });

  await screen.findByText('Add out 17:00');

  expect(await screen.findByText(/No out punch/)).toHaveTextContent('No out punch on 26 Feb');
});

test('pending leave marks only its working days in the calendar', async () => {
  const api = new FakeApi()
    .setRows('/attendance-days', [
      buildAttendanceDay({ date: '2027-03-05', status: undefined, duePart: 'whole' }),
      buildAttendanceDay({ date: '2027-03-06', status: 'weekOff', duePart: 'none' }),
    ])
    .setRows('/leave-requests', [
      {
        id: 'leave-1',
        leaveTypeId: 'type-1',
        from: '2027-03-05',
        to: '2027-03-06',
        state: 'pending',
      },
    ]);

  await renderScreen(MyTimeScreen, { api, role: 'host', params: { month: '2027-03' } });

  expect(await screen.findByRole('button', { name: /leave pending/ })).toHaveTextContent('5');
});

describe('leave on a working day', () => {
  const PARAMS = { month: '2027-03' };
  const LEAVE = {
    id: 'leave-1',
    personId: buildProfile('host').user.personId,
    leaveTypeId: 'type-1',
    from: '2027-03-05',
    to: '2027-03-05',
    state: 'pending',
  };

  function buildApi() {
    return new FakeApi().setRows('/attendance-days', [
      buildAttendanceDay({ date: '2027-03-05', status: undefined, duePart: 'whole' }),
    ]);
  }

  async function renderRefusedLeave() {
    const api = buildApi()
      .setRows('/leave-requests', [])
      .refuse('post', '/leave-requests', { status: 422, message: 'You have no days left.' });
    const view = await renderScreen(MyTimeScreen, { api, role: 'host', params: PARAMS });
    await view.goOffline();
    await act(() =>
      view.runtime.writeSender.submit({
        request: { method: 'post', path: '/leave-requests', body: LEAVE },
        topics: ['approvals'],
        label: 'Leave',
        entityId: LEAVE.id,
        row: { type: 'LeaveRequest', data: LEAVE },
      }),
    );
    await screen.findByRole('button', { name: /leave pending/ });
    await view.goOnline();
  }

  test('is marked when it is on a later page of the history', async () => {
    const api = buildApi().respond('get', '/leave-requests', ({ query }) =>
      query.cursor ? { items: [LEAVE] } : { items: [], nextCursor: 'page-2' },
    );

    await renderScreen(MyTimeScreen, { api, role: 'host', params: PARAMS });

    expect(await screen.findByRole('button', { name: /leave pending/ })).toHaveTextContent('5');
  });

  test('keeps its row when it is refused', async () => {
    await renderRefusedLeave();

    expect(await screen.findByRole('button', { name: 'Refused' })).toHaveTextContent(/5 Mar/);
  });

  test('leaves the calendar when it is refused', async () => {
    await renderRefusedLeave();

    expect(screen.queryByRole('button', { name: /leave pending/ })).toBeNull();
  });
});
