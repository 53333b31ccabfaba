import type { PairingState } from '../../modules/relay';
import { waitUntil } from '../support/waitUntil';
import { buttonId, serial, type RelayFixture } from './RelayFixture';

export function describeButtons(fixture: RelayFixture) {
  describe('device state', () => {
    test('starts with Bluetooth on and no buttons', async () => {
      expect(await fixture.relay.getDeviceState()).toEqual({
        bluetoothState: 'poweredOn',
        storageError: null,
        buttons: [],
      });
    });

    test('omits a paired button that is not in the configuration', async () => {
      await fixture.relay.addButton({ buttonId, serial });

      expect(await fixture.getButtonState()).toBeUndefined();
    });

    test('has no battery percentage before the first sample', async () => {
      await fixture.relay.addButton({ buttonId, serial });
      await fixture.relay.setConfiguration(fixture.createConfiguration(null));

      expect(await fixture.getButtonState()).toMatchObject({ batteryPercent: null });
    });
  });

  describe('a configured button', () => {
    beforeEach(() => fixture.setUpButton());

    test('is connected, with an empty queue', async () => {
      expect(await fixture.getButtonState()).toMatchObject({
        id: buttonId,
        connectionState: 'connected',
        isPairingLost: false,
        batteryPercent: 100,
        isBatteryLow: false,
        pendingCount: 0,
        waitReason: null,
        nextAttemptAt: null,
      });
    });

    test('is connecting while it is out of range', async () => {
      await fixture.relay.updateButton({ buttonId, isInRange: false });

      expect(await fixture.getButtonState()).toMatchObject({ connectionState: 'connecting' });
    });

    test('has a lastSeenAt once it is out of range', async () => {
      await fixture.relay.updateButton({ buttonId, isInRange: false });

      expect(await fixture.getButtonState()).toMatchObject({ lastSeenAt: expect.any(String) });
    });

    test('is disconnected while Bluetooth is off', async () => {
      await fixture.relay.setBluetoothState('poweredOff');

      expect(await fixture.getButtonState()).toMatchObject({ connectionState: 'disconnected' });
    });

    test('reconnects when Bluetooth is on again', async () => {
      await fixture.relay.setBluetoothState('poweredOff');
      await fixture.relay.setBluetoothState('poweredOn');

      expect(await fixture.getButtonState()).toMatchObject({ connectionState: 'connected' });
    });

    test('has lost its pairing after a factory reset', async () => {
      await fixture.relay.updateButton({ buttonId, isUnpaired: true });

      expect(await fixture.getButtonState()).toMatchObject({ isPairingLost: true });
    });

    test('has lost its pairing after forgetButton', async () => {
      await fixture.relay.forgetButton(buttonId);

      expect(await fixture.getButtonState()).toMatchObject({ isPairingLost: true });
    });
  });

  describe('pairing', () => {
    let states: PairingState[];
    const waitForStep = (step: PairingState['step']) =>
      waitUntil(() => states.find((state) => state.step === step));

    beforeEach(() => {
      states = [];
      fixture.relay.subscribeToPairing((state) => states.push(state));
    });

    test('reports each step when a button is held during the scan', async () => {
      await fixture.relay.startPairing();
      await fixture.relay.holdButtonForPairing({ buttonId, serial });
      await waitForStep('paired');

      expect(states.map(({ step }) => step)).toEqual([
        'searching',
        'connecting',
        'verifying',
        'paired',
      ]);
    });

    test('pairs a button that was held before the scan', async () => {
      await fixture.relay.holdButtonForPairing({ buttonId, serial });
      await fixture.relay.startPairing();

      expect(await waitForStep('paired')).toEqual({ step: 'paired', buttonId, serial });
    });

    test('reports idle when the scan is stopped', async () => {
      await fixture.relay.startPairing();
      await fixture.relay.stopPairing();

      expect(states).toEqual([{ step: 'searching' }, { step: 'idle' }]);
    });

    test('fails when Bluetooth is turned off during the scan', async () => {
      await fixture.relay.startPairing();
      await fixture.relay.setBluetoothState('poweredOff');

      expect(await waitForStep('failed')).toMatchObject({ failure: 'bluetoothOff' });
    });

    test.each([
      ['poweredOff', 'bluetoothOff'],
      ['unauthorized', 'bluetoothUnauthorized'],
      ['unsupported', 'bluetoothUnsupported'],
    ] as const)('fails at once when Bluetooth is %s', async (bluetoothState, failure) => {
      await fixture.relay.setBluetoothState(bluetoothState);
      await fixture.relay.startPairing();

      expect(states).toEqual([{ step: 'failed', failure }]);
    });
  });
}
