import { StackActions } from '@react-navigation/native';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { navigationRef } from '@/navigation/navigation-ref';
import { useWriteQueueStore } from '@/store/write-queue';
import { FakeApi } from '@dev/fakeApi';
import { buildVisitor } from '@dev/testing/build-visitor';
import { renderScreen } from '@dev/testing/render-screen';

import { CheckInScreen } from '../CheckInScreen';
import { VisitorDetailScreen } from '../VisitorDetailScreen';
import { VisitorsScreen } from '../VisitorsScreen';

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
  return new FakeApi().setRows('/visitors', [visitor]).respond('post', '/visitors/{id}/screen', {
    outcome: 'clear',
    matches: [],
    visitor,
    ...screening,
  });
}

async function pressButton(name: string) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

test('a hand scanner gets the focus back after every input has lost it', async () => {
  await renderScreen(CheckInScreen, { api: buildApi(), role: 'operator' });
  await screen.findByText(visitor.fullName);
  TextInput.prototype.focus.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(500));

  const focusedLabels = TextInput.prototype.focus.mock.contexts.map(
    ({ props }) => props['aria-label'],
  );
  expect(focusedLabels).toEqual(['Hand scanner input']);
});

test("the system's Back returns from the photo to the first step", async () => {
  await renderScreen(CheckInScreen, { api: buildApi(), role: 'operator' });
  await act(async () => navigationRef.dispatch(StackActions.push('ScreenUnderTest', params)));
  await screen.findByText('Take a photo');

  await act(async () => navigationRef.goBack());

  expect(screen.queryByText('Take a photo')).toBeNull();
  expect(navigationRef.getCurrentRoute().params).toEqual(params);
});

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

test('the scan card of the On site tab opens check-out', async () => {
  const { navigations } = await renderScreen(VisitorsScreen, {
    api: buildApi(),
    role: 'operator',
    params: { tab: 'onSite' },
  });

  await fireEventAsync.press(await screen.findByText('Scan a badge'));

  expect(navigations).toMatchObject([{ name: 'CheckOut' }]);
});

describe('the host of a visitor on site', () => {
  async function renderVisit(hostAlert: object, people: object[], fields = {}) {
    const api = new FakeApi()
      .setRows('/visitors', [buildVisitor({ state: 'onSite', ...fields })])
      .setRows('/people', people)
      .respond('get', '/visitors/{id}/activity', { events: [], hostAlert, passEmail: 'sent' });
    const view = await renderScreen(VisitorDetailScreen, { api, role: 'operator', params });
    await screen.findByText('Not checked out yet');
    await view.refetchQueries();
    return view;
  }

  it('can be contacted when no message reached them', async () => {
    const { navigations } = await renderVisit({ sms: 'failed' }, [{ id: visitor.hostPersonId }]);

    await pressButton('Contact the host');

    expect(navigations).toMatchObject([
      { name: 'PersonDetail', params: { personId: visitor.hostPersonId } },
    ]);
  });

  it('can be contacted when the visitor is overdue', async () => {
    const overdueAt = '2020-01-01T09:00:00-06:00';

    await renderVisit({ sms: 'sent' }, [{ id: visitor.hostPersonId }], { overdueAt });

    expect(screen.getByRole('button', { name: 'Contact the host' })).toBeOnTheScreen();
  });

  it("has no contact link when they are outside the operator's sites", async () => {
    await renderVisit({ sms: 'failed' }, []);

    expect(screen.getByText(/Let them know yourself/)).toBeOnTheScreen();
    expect(screen.queryByText('Contact the host')).toBeNull();
  });

  it('is not fetched when a message reached them', async () => {
    const { api } = await renderVisit({ sms: 'sent' }, [{ id: visitor.hostPersonId }]);

    expect(api.listRequests('get', '/people/{id}')).toEqual([]);
  });
});
