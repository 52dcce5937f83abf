import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { ConnectionBanner } from '@/components/offline/ConnectionBanner';
import { WriteStatusTag } from '@/components/offline/WriteStatusTag';
import { Box, Button, Text } from '@/components/shared';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { PendingWritesScreen } from '@/screens/pending-writes/PendingWritesScreen';
import { updateWrite, useWriteQueueStore } from '@/store/write-queue';
import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';

import { useApiQuery, usePagedQuery } from '../use-api-query';
import { useItemsWithQueuedRows } from '../use-pending-writes';
import { useOnlineWrite } from '../use-write';

const LIST_REQUEST = { method: 'get', path: '/doors' };

function buildApi() {
  return new FakeApi().setRows('/doors', [{ id: 'door-1', name: 'Lobby' }]);
}

function submitDoor({ runtime }, door = { id: 'door-2', name: 'Dock' }) {
  return act(() =>
    runtime.writeSender.submit({
      request: { method: 'post', path: '/doors', body: door },
      topics: ['doors'],
      label: `Save ${door.name}`,
      entityId: door.id,
      row: { type: 'Door', data: door },
    }),
  );
}

function DoorList() {
  const query = usePagedQuery('doors', LIST_REQUEST);
  return (
    <>
      <ConnectionBanner query={query} />
      {useItemsWithQueuedRows('Door', query.items).map((door) => (
        <Box key={door.id}>
          <Text testID="door">{door.name}</Text>
          <WriteStatusTag entityId={door.id} />
        </Box>
      ))}
    </>
  );
}

async function renderOfflineList() {
  const view = await renderScreen(DoorList, { api: buildApi() });
  await screen.findByText('Lobby');
  await view.goOffline();
  return view;
}

const listDoorNames = () => screen.getAllByTestId('door').map((door) => door.props.children);

describe('a list', () => {
  test('says when it was last updated, in site time', async () => {
    const { runtime } = await renderOfflineList();
    const updatedAt = Date.parse('2021-03-01T19:02:00Z');

    await act(async () => runtime.queryClient.setQueriesData({}, (data) => data, { updatedAt }));

    expect(screen.getByText("You're offline · last updated Mon 1 Mar, 13:02")).toBeOnTheScreen();
  });

  test('shows a record created offline first, tagged as queued', async () => {
    await submitDoor(await renderOfflineList());

    expect(listDoorNames()).toEqual(['Dock', 'Lobby']);
    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });

  test('shows the latest offline edit in place', async () => {
    const view = await renderOfflineList();

    await submitDoor(view, { id: 'door-1', name: 'Foyer' });
    await submitDoor(view, { id: 'door-1', name: 'Atrium' });

    expect(listDoorNames()).toEqual(['Atrium']);
  });

  test("replaces a queued row with the server's after reconnecting", async () => {
    const view = await renderOfflineList();
    await submitDoor(view);

    await view.goOnline();

    await waitFor(() => expect(screen.queryByText('Queued')).not.toBeOnTheScreen());
    expect(listDoorNames()).toEqual(['Lobby', 'Dock']);
  });

  test('reverts and tags a refused edit', async () => {
    const view = await renderOfflineList();
    view.api.refuse('post', '/doors', { status: 409, message: 'Someone else changed it.' });
    await submitDoor(view, { id: 'door-1', name: 'Foyer' });

    await view.goOnline();

    expect(listDoorNames()).toEqual(['Lobby']);
    expect(screen.getByText('Refused')).toBeOnTheScreen();
  });

  test('leads from its banner to Pending actions', async () => {
    const view = await renderOfflineList();
    await submitDoor(view);

    fireEvent.press(screen.getByText('1 action will be sent when you reconnect'));

    expect(view.navigations).toMatchObject([{ name: 'PendingWrites' }]);
  });
});

test("a record that was never opened shows its list's row offline", async () => {
  function DoorDetail() {
    const request = { method: 'get', path: '/doors/{id}', pathParams: { id: 'door-1' } };
    return <Text>{useApiQuery('doors', request, { placeholderRowId: 'door-1' }).data?.name}</Text>;
  }
  function DetailAfterList() {
    return usePagedQuery('doors', LIST_REQUEST).data ? <DoorDetail /> : null;
  }
  const api = buildApi().refuse('get', '/doors/{id}', { status: 0, message: 'Offline.' });

  await renderScreen(DetailAfterList, { api });

  expect(await screen.findByText('Lobby')).toBeOnTheScreen();
});

test('an online-only write fails offline and is never queued', async () => {
  const onError = jest.fn();
  function UnlockButton() {
    const unlock = useOnlineWrite(['doors'], () => ({ method: 'post', path: '/unlock' }));
    return <Button label="Unlock" onPress={() => unlock.submit().catch(onError)} />;
  }
  await renderScreen(UnlockButton, { isOffline: true });

  await act(async () => fireEvent.press(screen.getByText('Unlock')));

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'network' }));
  expect(useWriteQueueStore.getState().writes).toEqual([]);
});

describe('Pending actions', () => {
  async function renderQueuedWrite() {
    const view = await renderScreen(PendingWritesScreen, { api: buildApi(), isOffline: true });
    await submitDoor(view);
    return view;
  }

  test('a discarded write is never sent', async () => {
    const view = await renderQueuedWrite();

    fireEvent.press(await screen.findByText('Discard'));
    fireEvent.press(await screen.findByText('Discard action'));
    await view.goOnline();

    expect(view.api.requests).toEqual([]);
  });

  test('a failed write can be sent again', async () => {
    const view = await renderQueuedWrite();
    const [{ id }] = useWriteQueueStore.getState().writes;
    await act(() => updateWrite(id, { state: 'failed' }));
    await view.goOnline();

    fireEvent.press(await screen.findByText('Send again'));

    await screen.findByText('Everything is sent');
    expect(view.api.listRequests('post', '/doors')).toHaveLength(1);
  });
});

test('sign-out warns about unsent writes', async () => {
  await submitDoor(await renderScreen(MoreScreen, { isOffline: true }));

  fireEvent.press(screen.getByText('Sign out'));

  expect(await screen.findByText("1 action hasn't been sent")).toBeOnTheScreen();
});

test('a screen that cached data breaks recovers with fresh data', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const api = new FakeApi().setRows('/doors', [{ id: 'door-1', name: { invalid: 'child' } }]);
  function GuardedList() {
    return (
      <ErrorBoundary>
        <DoorList />
      </ErrorBoundary>
    );
  }
  await renderScreen(GuardedList, { api });
  const retryButton = await screen.findByText('Try again');
  api.setRows('/doors', [{ id: 'door-1', name: 'Lobby' }]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Lobby')).toBeOnTheScreen();
  consoleError.mockRestore();
});
