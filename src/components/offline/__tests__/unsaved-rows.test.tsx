import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AccessGroupPickerSheet } from '@/components/access-groups/AccessGroupPickerSheet';
import { AccessGroupsScreen } from '@/screens/access-groups/AccessGroupsScreen';
import { loadWrites, useWriteQueueStore } from '@/store/write-queue';
import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';

const REFUSAL = { status: 422, message: 'A group with this name exists.' };
const GROUP = {
  id: 'group-2',
  name: 'Cleaners',
  doorIds: [],
  windows: [],
  memberCount: 0,
  version: 1,
};
const CREATION = {
  request: { method: 'post', path: '/access-groups', body: GROUP },
  topics: ['accessGroups'],
  label: 'Add Cleaners',
  entityId: GROUP.id,
  row: { type: 'AccessGroup', data: GROUP },
};
const EDIT = {
  ...CREATION,
  request: { method: 'put', path: '/access-groups/{id}', pathParams: GROUP, body: GROUP },
  label: 'Edit Cleaners',
};

function buildApi() {
  return new FakeApi().setRows('/access-groups', []);
}

async function renderRefusedWrites(writes = [CREATION]) {
  const api = buildApi().refuse('post', '/access-groups', REFUSAL);
  const view = await renderScreen(AccessGroupsScreen, { api, isOffline: true });
  for (const write of writes) await act(() => view.runtime.writeSender.submit(write));
  await view.goOnline();
  await screen.findByText('Refused');
  return view;
}

/** Stores `writes` as entries of format v1 and loads them, as a restart does. */
async function restoreWrites(writes) {
  const { scope } = useWriteQueueStore.getState();
  await AsyncStorage.multiSet(
    writes.map((write, index) => {
      const id = `write-${index}`;
      const entry = { ...write, id, scope, sequence: index + 1, createdAt: 0, serverErrorCount: 0 };
      return [`write:v1:${scope}:${id}`, JSON.stringify(entry)];
    }),
  );
  await act(() => loadWrites(scope));
}

const findRow = () => screen.findByRole('button', { name: 'Cleaners' });

describe('a creation refused on replay', () => {
  test('keeps its row, tagged as refused', async () => {
    await renderRefusedWrites();

    expect(await findRow()).toHaveTextContent(/Refused/);
  });

  test("opens the server's message in place of the record", async () => {
    const { navigations } = await renderScreen(AccessGroupsScreen, { api: buildApi() });
    await restoreWrites([{ ...CREATION, state: 'refused', errorMessage: REFUSAL.message }]);

    fireEvent.press(await findRow());

    expect(await screen.findByText(REFUSAL.message)).toBeOnTheScreen();
    expect(navigations).toEqual([]);
  });

  test('is not sent again', async () => {
    const { api, runtime } = await renderRefusedWrites();

    await act(() => runtime.writeSender.resume());

    expect(api.listRequests('post', '/access-groups')).toHaveLength(1);
  });

  test('is dismissed together with its refused edits', async () => {
    await renderRefusedWrites([CREATION, EDIT]);
    fireEvent.press(await findRow());

    fireEvent.press(await screen.findByText('Dismiss'));

    await waitFor(() => expect(screen.queryByText('Cleaners')).not.toBeOnTheScreen());
    expect(useWriteQueueStore.getState().writes).toEqual([]);
  });
});

test('a stored refusal has its row after a restart', async () => {
  await renderScreen(AccessGroupsScreen, { api: buildApi() });

  await restoreWrites([{ ...CREATION, state: 'refused' }]);

  expect(await findRow()).toHaveTextContent(/Refused/);
});

test('a refused edit of an unlisted record adds no row', async () => {
  await renderScreen(AccessGroupsScreen, { api: buildApi() });

  await restoreWrites([{ ...EDIT, state: 'refused' }]);

  expect(screen.queryByText('Cleaners')).not.toBeOnTheScreen();
});

test('a failed creation can be sent again from its row', async () => {
  const { api } = await renderScreen(AccessGroupsScreen, { api: buildApi() });
  await restoreWrites([{ ...CREATION, state: 'failed' }]);
  fireEvent.press(await findRow());

  fireEvent.press(await screen.findByText('Send again'));

  await waitFor(() => expect(api.listRequests('post', '/access-groups')).toHaveLength(1));
});

test('a picker omits a refused record, even while an edit of it is queued', async () => {
  const api = buildApi().setRows('/access-groups', [{ ...GROUP, id: 'group-1', name: 'Staff' }]);
  await renderScreen(() => <AccessGroupPickerSheet isOpen onClose={jest.fn()} />, { api });
  await screen.findByText('Staff');

  await restoreWrites([
    { ...CREATION, state: 'refused' },
    { ...EDIT, state: 'queued' },
  ]);

  expect(screen.queryByText('Cleaners')).not.toBeOnTheScreen();
});
