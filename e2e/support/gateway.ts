import { ApiCaller } from './api-caller';
import type { DevServer } from './dev-server';

type Door = { readerId: string };

/** A site gateway. It numbers its events and stamps them with the server's time. */
export class TestGateway extends ApiCaller {
  private lastDeviceSeq = 0;

  constructor(
    private readonly server: DevServer,
    readonly id: string,
    gatewayKey: string,
  ) {
    super(server.serverUrl, gatewayKey);
  }

  /** Posts one event, such as `{ type: 'fire' }`, and returns its result. */
  async postEvent({ readerId }: Door, fields: object) {
    this.lastDeviceSeq += 1;
    const at = this.server.getTime().toISOString();
    const event = { readerId, deviceSeq: this.lastDeviceSeq, at, ...fields };
    const { results } = await this.post('/gateway/events', { events: [event] });
    return results[0];
  }

  swipeCard(door: Door, cardNumber: string, fields: object = {}) {
    return this.postEvent(door, {
      type: 'swipe',
      direction: 'in',
      credentialKind: 'card',
      credentialValue: cardNumber,
      ...fields,
    });
  }
}
