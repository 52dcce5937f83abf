import { fireEventAsync, screen } from '@testing-library/react-native';

import { useWriteQueueStore } from '@/store/write-queue';
import { FakeApi } from '@dev/fakeApi';
import { buildVisitor } from '@dev/testing/build-visitor';
import { renderScreen } from '@dev/testing/render-screen';

import { CheckInScreen } from '../CheckInScreen';
import { VisitorDetailScreen } from '../VisitorDetailScreen';

const visitor = buildVisitor();
const params = { visitorId: visitor.id };
const entry = {
  id: 'entry-1',
  fullName: 'Lena Fischer',
  reason: 'Theft',
  addedByName: 'Sam Reyes',
  createdAt: '2027-01-04T09:00:00-06:00',
};

function buildApi(screening: object = {}) {
  return new FakeApi()
    .setRows('/visitors', [visitor])
    .respond('post', '/visitors/{id}/screen', {
      outcome: 'clear',
      matches: [],
      visitor,
      ...screening,
    });
}

async function pressButton(name: string) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

test('an offline check-in fails with its message and is not queued', async () => {
  const { goOffline } = await renderScreen(CheckInScreen, {
    api: buildApi(),
    role: 'operator',
    params,
  });
  await pressButton('Skip photo');
  await goOffline();

  await pressButton('ID matches, check in');

  expect(await screen.findByText(/Check-in needs a connection/)).toBeOnTheScreen();
  expect(useWriteQueueStore.getState().writes).toEqual([]);
});

test('an entry that is added during check-in stops it at the last step', async () => {
  const { api, device } = await renderScreen(CheckInScreen, {
    api: buildApi(),
    role: 'operator',
    params,
  });
  await pressButton('Skip photo');
  api
    .refuse('post', '/visitors/{id}/check-in', {
      status: 422,
      code: 'blocklistDenied',
      message: 'Denied.',
    })
    .respond('post', '/visitors/{id}/screen', {
      outcome: 'denied',
      matches: [{ kind: 'full', entry }],
      visitor,
    });

  await pressButton('ID matches, check in');

  expect(await screen.findByText('Do not admit')).toBeOnTheScreen();
  expect(device.haptics.at(-1)).toBe('error');
});

test('the operator can deny a partial match', async () => {
  const api = buildApi({ outcome: 'review', matches: [{ kind: 'name', entry }] }).respond(
    'post',
    '/visitors/{id}/deny',
    visitor,
  );
  await renderScreen(CheckInScreen, { api, role: 'operator', params });

  await pressButton('Deny entry');

  expect(api.listRequests('post', '/visitors/{id}/deny')).toMatchObject([
    { pathParams: { id: visitor.id } },
  ]);
});

test('choosing a visitor who is on site offers check-out', async () => {
  const api = buildApi({ visitor: buildVisitor({ state: 'onSite' }) });

  await renderScreen(CheckInScreen, { api, role: 'operator', params });

  expect(await screen.findByText('Check out Lena Fischer?')).toBeOnTheScreen();
});

test('HR gets no action on a visit', async () => {
  const api = new FakeApi()
    .setRows('/visitors', [buildVisitor({ badgeCode: undefined })])
    .respond('get', '/visitors/{id}/activity', { events: [], hostAlert: {}, passEmail: 'sent' });

  await renderScreen(VisitorDetailScreen, { api, role: 'hr', params });

  await screen.findByText('Not arrived yet');
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});
