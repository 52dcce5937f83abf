import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';
import { fireEvent, screen } from '@testing-library/react-native';

import { DoorsScreen } from '../DoorsScreen';

const DOOR = {
  id: 'door-1',
  siteId: 'site-1',
  name: 'Lobby',
  state: 'closed',
  antiPassback: 'off',
};

test('a state that no door is in says so', async () => {
  const api = new FakeApi().respond('get', '/doors', ({ query }) => ({
    items: query?.state ? [] : [DOOR],
    nextCursor: null,
  }));
  await renderScreen(DoorsScreen, { api });
  await screen.findByText('Lobby');

  fireEvent.press(screen.getByRole('radio', { name: 'Forced' }));

  expect(await screen.findByText('No door is forced')).toBeOnTheScreen();
});
