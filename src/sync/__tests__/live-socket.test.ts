import { FakeWebSocket } from '@dev/testing/fake-web-socket';

import { openLiveSocket } from '../live-socket';

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.install();
});

function openSocket() {
  const listeners = {
    onReady: jest.fn(),
    onTopics: jest.fn(),
    onDisconnect: jest.fn(),
    onSessionEnd: jest.fn(),
  };
  const close = openLiveSocket({ serverUrl: 'https://lintel.test', token: 'secret', ...listeners });
  const [socket] = FakeWebSocket.instances;
  socket.onopen();
  return { socket, close, ...listeners };
}

test('the token goes in the first message, not in the URL', () => {
  const { socket } = openSocket();

  expect(socket.url).toBe('wss://lintel.test/live');
  expect(socket.sentMessages).toEqual([{ token: 'secret' }]);
});

test('a keep-alive is not a second ready signal', () => {
  const { socket, onReady } = openSocket();

  socket.receiveTopics([]);
  socket.receiveTopics([]);

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('a dropped connection is opened again', () => {
  const { socket } = openSocket();

  socket.close(1006);
  jest.advanceTimersByTime(1_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('repeated failures lengthen the reconnection delay', () => {
  openSocket();
  for (let attempt = 0; attempt < 3; attempt++) {
    FakeWebSocket.instances.at(-1).close(1006);
    jest.advanceTimersToNextTimer();
  }

  FakeWebSocket.instances.at(-1).close(1006);
  jest.advanceTimersByTime(3_000);

  expect(FakeWebSocket.instances).toHaveLength(4);
});

test('a connection without keep-alives is replaced', () => {
  const { socket } = openSocket();
  socket.receiveTopics([]);

  jest.advanceTimersByTime(36_000);

  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('close code 4401 ends the session without reconnecting', () => {
  const { socket, onSessionEnd } = openSocket();

  socket.close(4401);
  jest.advanceTimersByTime(60_000);

  expect(onSessionEnd).toHaveBeenCalledTimes(1);
  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('closing cancels a scheduled reconnection', () => {
  const { socket, close } = openSocket();
  socket.close(1006);

  close();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
