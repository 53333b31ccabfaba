import { waitUntil } from '../support/waitUntil';
import { buttonId, type RelayFixture } from './RelayFixture';

export function describeStatus(fixture: RelayFixture) {
  const setBinding = (changes: Parameters<RelayFixture['createConfiguration']>[0]) =>
    fixture.relay.setConfiguration(fixture.createConfiguration(changes));
  const rebindButton = () => setBinding({ bindingVersion: 2, updatedAt: new Date().toISOString() });

  beforeEach(() => fixture.setUpButton());

  test('has no problem after a delivery', async () => {
    await fixture.createFinishedEvent();

    expect(await fixture.getButtonState()).toMatchObject({
      buttonProblem: null,
      serverProblem: null,
      hasDelivered: true,
      outstandingPressCount: 0,
    });
  });

  test.each([
    ['notConnected', () => fixture.relay.updateButton({ buttonId, isInRange: false })],
    ['pairingLost', () => fixture.relay.updateButton({ buttonId, isUnpaired: true })],
    ['bluetoothUnavailable', () => fixture.relay.setBluetoothState('poweredOff')],
  ])('reports the buttonProblem %s', async (buttonProblem, injectFault) => {
    await injectFault();

    expect(await fixture.getButtonState()).toMatchObject({ buttonProblem, serverProblem: null });
  });

  test.each([
    ['noEndpoint', () => setBinding(null)],
    ['secretsMissing', () => setBinding({ bindingVersion: 2, tokenRef: 'deleted' })],
    ['offline', () => fixture.relay.setNetworkAvailable(false)],
    ['httpError', () => fixture.createRetriedEvent(503)],
  ])('reports the serverProblem %s', async (errorCode, injectFault) => {
    await injectFault();

    expect(await fixture.getButtonState()).toMatchObject({
      buttonProblem: null,
      serverProblem: { errorCode },
    });
  });

  test('has an expiry and no next attempt while offline', async () => {
    const { expiresAt } = await fixture.createRetriedEvent(503);

    await fixture.relay.setNetworkAvailable(false);

    expect(await fixture.getButtonState()).toMatchObject({ expiresAt, nextAttemptAt: null });
  });

  test('does not count a failed test as outstanding', async () => {
    fixture.endpoint.statusCode = 401;

    await fixture.relay.sendTestEvent(buttonId, 'single');

    expect(await fixture.getButtonState()).toMatchObject({ outstandingPressCount: 0 });
  });

  test('does not count a cancelled press as outstanding', async () => {
    await fixture.createQueuedEvent();

    await setBinding(null);

    expect(await fixture.getButtonState()).toMatchObject({ outstandingPressCount: 0 });
  });

  describe('after a press got status 401', () => {
    let eventId: string;
    beforeEach(async () => {
      eventId = (await fixture.createFinishedEvent(401)).id;
    });

    test('the press is outstanding', async () => {
      expect(await fixture.getButtonState()).toMatchObject({
        outstandingPressCount: 1,
        resendablePressCount: 1,
        latestFailure: { eventId, problem: { httpStatus: 401 } },
      });
    });

    test('the failure notification is visible', async () => {
      const notification = await waitUntil(
        async () => (await fixture.relay.listNotifications())[0],
      );

      expect(notification).toMatchObject({
        title: 'Press not delivered',
        eventId,
        isVisible: true,
      });
    });

    test.each([
      ['a delivery', 1, null, () => fixture.createFinishedEvent(200)],
      ['a rebind', 1, null, rebindButton],
      ['a new binding', 0, null, () => setBinding({ id: 'b2' })],
      ['dismissFailures', 0, { httpStatus: 401 }, () => fixture.relay.dismissFailures(buttonId)],
      ['clearEvents', 0, { httpStatus: 401 }, () => fixture.relay.clearEvents()],
    ])(
      '%s leaves outstandingPressCount %i and serverProblem %j',
      async (_description, outstandingPressCount, serverProblem, performAction) => {
        await performAction();

        expect(await fixture.getButtonState()).toMatchObject({
          outstandingPressCount,
          serverProblem,
        });
      },
    );
  });
}
