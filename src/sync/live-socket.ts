import type { LiveTopic } from '@/api/schema.gen';

import { getBackoffDelayMs } from './backoff';

const SESSION_ENDED_CLOSE_CODE = 4401;
const MAX_RECONNECT_DELAY_MS = 15_000;
const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a keep-alive every 25 seconds. */
const IDLE_TIMEOUT_MS = 35_000;

interface LiveSocketOptions {
  serverUrl: string;
  token: string;
  /** The server accepted the token. Changes made before this moment were not reported. */
  onReady: () => void;
  onTopics: (topics: LiveTopic[]) => void;
  onDisconnect: () => void;
  onSessionEnd: () => void;
}

/** Keeps a socket to `GET /live` open until the returned function is called. */
export function openLiveSocket(options: LiveSocketOptions): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let retryCount = 0;

  function connect() {
    let isReady = false;
    socket = new WebSocket(`${options.serverUrl.replace(/^http/, 'ws')}/live`);
    timer = setTimeout(reconnect, CONNECT_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ token: options.token }));
    socket.onmessage = (event) => {
      // A connection lost to a change of network never reports a close.
      clearTimeout(timer);
      timer = setTimeout(reconnect, IDLE_TIMEOUT_MS);
      if (!isReady) {
        isReady = true;
        retryCount = 0;
        options.onReady();
      }
      const { topics } = JSON.parse(event.data) as { topics: LiveTopic[] };
      if (topics.length > 0) options.onTopics(topics);
    };
    socket.onclose = (event) => {
      if (event.code !== SESSION_ENDED_CLOSE_CODE) return reconnect();
      disconnect();
      options.onSessionEnd();
    };
  }

  function disconnect() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reconnect() {
    disconnect();
    // Jitter spreads the phones' reconnections after a server restart.
    const jitter = 0.5 + Math.random() / 2;
    timer = setTimeout(connect, getBackoffDelayMs(retryCount, MAX_RECONNECT_DELAY_MS) * jitter);
    retryCount += 1;
    options.onDisconnect();
  }

  connect();
  return disconnect;
}
