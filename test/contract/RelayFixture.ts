import type { LocalEndpoint } from '../../dev/server/LocalEndpoint';
import type { Binding, Configuration, PressType, RelayEvent } from '../../modules/relay';
import type { SimulatorClient } from '../support/SimulatorClient';
import { waitUntil } from '../support/waitUntil';

export const buttonId = 'A';
export const serial = 'BG12-A34567';
export const token = 'contract-token-1234';
const createdAt = '2020-01-01T00:00:00.000Z';

/** The relay and the endpoint of the current test, with one button named "Van". */
export class RelayFixture {
  relay!: SimulatorClient;
  endpoint!: LocalEndpoint;

  /** `bindingChanges` is null for an unbound button. */
  createConfiguration(bindingChanges: Partial<Binding> | null = {}): Configuration {
    const binding = bindingChanges && {
      id: 'b1',
      providerId: 'contract',
      host: new URL(this.endpoint.getUrl()).host,
      urlRef: 'b1.url',
      tokenRef: 'b1.token',
      signingKeyRef: 'b1.key',
      bindingVersion: 1,
      eventsEnabled: { single: true, double: true, hold: true },
      createdAt,
      updatedAt: createdAt,
      ...bindingChanges,
    };
    return {
      settings: {
        notifyOnFailure: true,
        notifyOnDelivery: false,
        retentionDays: 7,
        firstRunDone: true,
      },
      buttons: [{ id: buttonId, serial, name: 'Van', pairedAt: createdAt, binding }],
    };
  }

  async setUpButton(bindingChanges?: Partial<Binding> | null) {
    await this.relay.addButton({ buttonId, serial, batteryVoltage: 3, batteryPercent: 100 });
    await this.relay.setSecret('b1.url', this.endpoint.getUrl());
    await this.relay.setSecret('b1.token', token);
    await this.relay.setSecret('b1.key', 'contract-key');
    await this.relay.setConfiguration(this.createConfiguration(bindingChanges));
  }

  pressButton(type: PressType = 'single') {
    return this.relay.simulatePress({ buttonId, type });
  }

  /** Presses while the endpoint answers `statusCode`, and resolves to the finished event. */
  async createFinishedEvent(statusCode = 200) {
    this.endpoint.statusCode = statusCode;
    await this.pressButton();
    return this.waitForNewestEvent(statusCode < 300 ? 'delivered' : 'failed');
  }

  /** Presses while the endpoint answers `statusCode`, and resolves when the event awaits a retry. */
  async createRetriedEvent(statusCode: number) {
    this.endpoint.statusCode = statusCode;
    await this.pressButton();
    return waitUntil(async () => {
      const [event] = await this.listEvents();
      return event?.status === 'queued' && event.attempts > 0 ? event : null;
    });
  }

  /** Presses with the network off, and resolves to the queued event. */
  async createQueuedEvent(type?: PressType) {
    await this.relay.setNetworkAvailable(false);
    await this.pressButton(type);
    return this.waitForNewestEvent('queued');
  }

  waitForNewestEvent(status: RelayEvent['status']) {
    return waitUntil(async () => {
      const [event] = await this.listEvents();
      return event?.status === status ? event : null;
    });
  }

  listEvents() {
    return this.relay.listEvents({ limit: 100 });
  }

  async getButtonState() {
    return (await this.relay.getDeviceState()).buttons[0];
  }
}
