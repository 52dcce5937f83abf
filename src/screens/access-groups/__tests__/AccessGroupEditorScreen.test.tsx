import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';
import { fireEvent, screen } from '@testing-library/react-native';

import { AccessGroupEditorScreen } from '../AccessGroupEditorScreen';

test('an empty list of doors leads to adding one', async () => {
  const api = new FakeApi().setRows('/doors', []);
  const { navigations } = await renderScreen(AccessGroupEditorScreen, { api });
  fireEvent.press(await screen.findByText('Choose doors'));

  fireEvent.press(await screen.findByText('Add a door'));

  expect(navigations).toMatchObject([{ name: 'DoorEditor' }]);
});
