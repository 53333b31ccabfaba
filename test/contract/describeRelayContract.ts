import { LocalEndpoint } from '../../dev/server/LocalEndpoint';
import type { RelayChannel } from '../../modules/relay';
import { SimulatorClient } from '../support/SimulatorClient';
import { RelayFixture } from './RelayFixture';
import { describeButtons } from './describeButtons';
import { describeConfiguration } from './describeConfiguration';
import { describeDelivery } from './describeDelivery';
import { describeEventLog } from './describeEventLog';
import { describeStatus } from './describeStatus';

/** The behavior that `FakeRelay` shares with the engine. `createChannel` runs before each test. */
export function describeRelayContract(createChannel: () => RelayChannel) {
  const fixture = new RelayFixture();

  beforeEach(async () => {
    fixture.relay = new SimulatorClient(createChannel());
    fixture.endpoint = new LocalEndpoint();
    await fixture.endpoint.startServer();
  });
  afterEach(() => fixture.endpoint.stopServer());

  describe('configuration', () => describeConfiguration(fixture));
  describe('buttons', () => describeButtons(fixture));
  describe('delivery', () => describeDelivery(fixture));
  describe('event log', () => describeEventLog(fixture));
  describe('status', () => describeStatus(fixture));
}
