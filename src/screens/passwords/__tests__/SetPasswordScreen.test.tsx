import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';

import { SetPasswordScreen } from '../SetPasswordScreen';

const CHECK_PATH = '/auth/check-password-token';

test('the token of a link for another server is not sent before the user confirms', async () => {
  const params = { token: 'token', server: 'https://other.example.com' };
  const { api } = await renderScreen(SetPasswordScreen, { profile: null, params });

  await screen.findByText('other.example.com');
  expect(api.listRequests('post', CHECK_PATH)).toEqual([]);
});

test('an expired link offers a new one', async () => {
  const api = new FakeApi().refuse('post', CHECK_PATH, { status: 422, message: 'Expired.' });
  await renderScreen(SetPasswordScreen, { api, profile: null, params: { token: 'token' } });

  expect(await screen.findByRole('button', { name: 'Get a new link' })).toBeOnTheScreen();
});

test('a failed sign-in after saving says that the password is saved', async () => {
  const account = {
    email: 'sam@example.com',
    displayName: 'Sam',
    organisationName: 'Acme',
    isInvitation: true,
  };
  const api = new FakeApi()
    .respond('post', CHECK_PATH, account)
    .respond('post', '/auth/set-password', undefined)
    .refuse('post', '/auth/login', { status: 503, message: 'Unavailable.' });
  await renderScreen(SetPasswordScreen, { api, profile: null, params: { token: 'token' } });

  fireEvent.changeText(await screen.findByLabelText('New password'), 'a new test password');
  fireEvent.press(screen.getByRole('button', { name: 'Save and sign in' }));

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
});
