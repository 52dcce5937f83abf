import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useWriteQueueStore } from '@/store/write-queue';
import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';

import { GatewayEditorScreen } from '../GatewayEditorScreen';

const GATEWAY_KEY = 'TESTONLYGATEWAYKEY';

async function submitNewGateway(options = {}) {
  const api = new FakeApi().respond('post', '/gateways', { gatewayKey: GATEWAY_KEY });
  const result = await renderScreen(GatewayEditorScreen, { api, ...options });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Lobby gateway');
  fireEvent.press(screen.getByRole('button', { name: 'Add gateway' }));
  return result;
}

test('Copy puts the new key on the clipboard', async () => {
  const { device } = await submitNewGateway();

  fireEvent.press(await screen.findByRole('button', { name: 'Copy' }));

  await waitFor(() => expect(device.clipboardText).toBe(GATEWAY_KEY));
});

test('closing the key before it is copied asks first', async () => {
  await submitNewGateway();

  fireEvent.press(await screen.findByRole('button', { name: 'Done' }));

  expect(await screen.findByText('Have you saved the key?')).toBeOnTheScreen();
});

test('adding a gateway offline fails instead of queueing', async () => {
  await submitNewGateway({ isOffline: true });

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(useWriteQueueStore.getState().writes).toEqual([]);
});
