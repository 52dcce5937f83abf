import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { IconButton } from '@/components/shared/IconButton';
import { FakeApi } from '@dev/fakeApi';
import { buildRollCall, buildRoster } from '@dev/testing/build-roster';
import { renderScreen } from '@dev/testing/render-screen';

import { RollCallScreen } from '../RollCallScreen';

// Each row has one call button, so its renders count the rows' renders.
jest.mock('@/components/shared/IconButton', () => ({
  IconButton: jest.fn(jest.requireActual('@/components/shared/IconButton').IconButton),
}));

async function renderRollCall({ isAdaSafe = false, startedAtMs = Date.now() } = {}) {
  const roster = buildRoster(['Ada', 'Ben', 'Cy']);
  const marks = [{ occupantId: roster.people.ids[0]!, isSafe: isAdaSafe, atMs: startedAtMs }];
  const api = new FakeApi()
    .respond('get', '/sites/{id}/roster', roster)
    .respond('get', '/sites/{id}/roll-call', {
      current: buildRollCall({ marks, startedAt: new Date(startedAtMs).toISOString() }),
    });
  const rendered = await renderScreen(RollCallScreen, {
    api,
    role: 'operator',
    params: { siteId: 'site-1' },
  });
  await screen.findByRole('checkbox', { name: /^Cy/ });
  await rendered.goOffline();
  return rendered;
}

test('the missing come first', async () => {
  await renderRollCall({ isAdaSafe: true });

  expect(screen.getAllByRole('checkbox').at(-1)).toHaveAccessibleName(/^Ada · Safe/);
});

test('a mark renders only its own row again', async () => {
  await renderRollCall();
  jest.mocked(IconButton).mockClear();

  fireEvent.press(screen.getByRole('checkbox', { name: /^Ben/ }));
  await screen.findByText('1 of 3 accounted for');

  const labels = jest.mocked(IconButton).mock.calls.map(([{ label }]) => label);
  expect(labels.filter((label) => label.startsWith('Call'))).toEqual(['Call Ben']);
});

test('tapping a safe person undoes the mark', async () => {
  await renderRollCall({ isAdaSafe: true });

  fireEvent.press(screen.getByRole('checkbox', { name: /^Ada/ }));

  expect(await screen.findByText('3 missing')).toBeVisible();
});

test('a forgotten roll call offers a new start', async () => {
  await renderRollCall({ startedAtMs: Date.now() - 3_600_000 });

  fireEvent.press(screen.getByText('Start a new roll call'));

  await waitFor(() => expect(screen.queryByText(/Nothing marked/)).not.toBeOnTheScreen());
});

test('a missing person can be called from their row', async () => {
  const { device } = await renderRollCall();

  fireEvent.press(screen.getByRole('button', { name: 'Call Ben' }));
  fireEvent.press(await screen.findByText('+1 312 555 0100'));

  expect(device.openedUrls).toEqual(['tel:+13125550100']);
});

test('a failed request is not reported as no roll call', async () => {
  const refusal = { status: 500, message: 'Try again.' };
  const api = new FakeApi().refuse('get', '/sites/{id}/roll-call', refusal);

  await renderScreen(RollCallScreen, { api, role: 'operator', params: { siteId: 'site-1' } });

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText('No roll call in progress')).not.toBeOnTheScreen();
});
