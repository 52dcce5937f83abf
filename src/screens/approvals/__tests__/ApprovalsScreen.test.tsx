import { fireEvent, screen, within } from '@testing-library/react-native';

import type { OvertimeApproval } from '@/api/schema.gen';
import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';

import { ApprovalsScreen } from '../ApprovalsScreen';

function buildOvertime(personName: string, overtimeMin: number): OvertimeApproval {
  return {
    id: `${personName}_${overtimeMin}`,
    personId: personName,
    personName,
    siteName: 'Riverside HQ',
    date: '2027-02-26',
    workedMin: 510 + overtimeMin,
    overtimeMin,
    state: 'pending',
    canCancel: false,
  };
}

async function renderOvertime() {
  const api = new FakeApi().setRows('/overtime-approvals', [
    buildOvertime('Priya Nair', 35),
    buildOvertime('Mei Kato', 60),
  ]);
  return {
    api,
    ...(await renderScreen(ApprovalsScreen, { api, role: 'hr', params: { kind: 'overtime' } })),
  };
}

test('overtime whose minutes change leaves the selection', async () => {
  const { api, refetchQueries } = await renderOvertime();
  fireEvent(await screen.findByText('Priya Nair'), 'longPress');
  await screen.findByText('1 selected');

  api.setRows('/overtime-approvals', [buildOvertime('Priya Nair', 95)]);
  await refetchQueries();

  expect(await screen.findByText('0 selected')).toBeOnTheScreen();
});

test('a refused approval says why in the sheet', async () => {
  const { api } = await renderOvertime();
  api.refuse('post', '/approval-decisions', { status: 409, message: 'Review it again.' });
  fireEvent.press(await screen.findByText('Priya Nair'));

  fireEvent.press(await screen.findByRole('button', { name: 'Approve' }));

  expect(await screen.findByText('Review it again.')).toBeOnTheScreen();
});

test('a decision made offline shows on each of its rows', async () => {
  const { goOffline } = await renderOvertime();
  fireEvent.press(await screen.findByRole('button', { name: 'Select several' }));
  await goOffline();
  fireEvent.press(screen.getByText('Select all'));
  fireEvent.press(screen.getByRole('button', { name: 'Reject' }));
  const sheet = await screen.findByLabelText('Reject 2 overtime entries?');

  fireEvent.press(within(sheet).getByRole('button', { name: 'Reject' }));

  expect(await screen.findAllByText('Rejection queued')).toHaveLength(2);
});
