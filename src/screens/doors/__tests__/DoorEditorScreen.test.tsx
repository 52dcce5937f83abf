import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';

import { DoorEditorScreen } from '../DoorEditorScreen';

async function fillNewDoor() {
  const api = new FakeApi().setRows('/doors', []);
  await renderScreen(DoorEditorScreen, { api });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Server room');
  fireEvent.changeText(screen.getByLabelText('Reader ID'), 'R-1');
  return api;
}

test.each(['4', '601'])('a held-open time of %s seconds is refused', async (seconds) => {
  await fillNewDoor();
  fireEvent.changeText(screen.getByLabelText('Held-open alarm after'), seconds);

  fireEvent.press(screen.getByRole('button', { name: 'Add door' }));

  expect(await screen.findByText(/whole number of seconds from 5 to 600/)).toBeOnTheScreen();
});

test('a door that is not on the perimeter is saved without anti-passback', async () => {
  const api = await fillNewDoor();
  fireEvent.press(screen.getByRole('radio', { name: 'Hard' }));
  fireEvent.press(screen.getByRole('switch', { name: /Perimeter door/ }));

  fireEvent.press(screen.getByRole('button', { name: 'Add door' }));

  await waitFor(() =>
    expect(api.listRequests('post', '/doors')).toMatchObject([
      { body: { isPerimeter: false, antiPassback: 'off' } },
    ]),
  );
});
