import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';

import { BlocklistScreen } from '../BlocklistScreen';

const ENTRIES = [
  { id: 'entry-1', fullName: 'Dana Whitlock', reason: 'Theft' },
  { id: 'entry-2', fullName: 'Victor Hale', phone: '+13125550142', reason: 'Threats' },
];

async function searchOffline(search: string, nextCursor: string | null = null) {
  const api = new FakeApi().respond('get', '/block-entries', ({ query }) =>
    query?.cursor ? new Promise(() => {}) : { items: ENTRIES, nextCursor },
  );
  const { goOffline } = await renderScreen(BlocklistScreen, { api, role: 'operator' });
  await screen.findByText('Dana Whitlock');
  await goOffline();
  await fireEventAsync.changeText(screen.getByRole('searchbox'), search);
}

test.each(['hale, victor', '(312) 555-0142'])(
  'an offline search for %s finds the cached entry',
  async (search) => {
    await searchOffline(search);

    await waitFor(() => expect(screen.queryByText('Dana Whitlock')).not.toBeOnTheScreen());
    expect(screen.getByText('Victor Hale')).toBeOnTheScreen();
  },
);

test('an offline search of a partly cached list does not report no matches', async () => {
  await searchOffline('zoe', 'page-2');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
