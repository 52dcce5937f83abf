/** Replaces the global `WebSocket` in a test, which then plays the server's side. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static install(): void {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  receiveTopics(topics: string[]): void {
    this.onmessage?.({ data: JSON.stringify({ topics }) });
  }
}
