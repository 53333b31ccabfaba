import { buttonId, type RelayFixture } from './RelayFixture';

export function describeConfiguration(fixture: RelayFixture) {
  test('is null before the first setConfiguration', async () => {
    expect(await fixture.relay.getConfiguration()).toBeNull();
  });

  test('is returned as it was set', async () => {
    await fixture.setUpButton();

    expect(await fixture.relay.getConfiguration()).toEqual(fixture.createConfiguration());
  });

  test('reports the new device state before setConfiguration resolves', async () => {
    const listener = jest.fn();
    fixture.relay.subscribeToDeviceState(listener);

    await fixture.setUpButton();

    expect(listener.mock.lastCall[0].buttons).toMatchObject([{ id: buttonId }]);
  });

  test('deleteUnusedSecrets keeps only the referenced secrets', async () => {
    await fixture.setUpButton({ tokenRef: null });

    await fixture.relay.deleteUnusedSecrets();

    expect(Object.keys(await fixture.relay.listSecrets()).sort()).toEqual(['b1.key', 'b1.url']);
  });

  describe('after deleteAllData', () => {
    beforeEach(async () => {
      await fixture.setUpButton();
      await fixture.createFinishedEvent();
      await fixture.createQueuedEvent();
      await fixture.relay.deleteAllData();
    });

    test('there is no configuration', async () => {
      expect(await fixture.relay.getConfiguration()).toBeNull();
    });

    test('there is no secret', async () => {
      expect(await fixture.relay.listSecrets()).toEqual({});
    });

    test('there is no event', async () => {
      expect(await fixture.listEvents()).toEqual([]);
    });

    test('there is no pairing', async () => {
      await fixture.relay.setConfiguration(fixture.createConfiguration(null));

      expect(await fixture.getButtonState()).toMatchObject({ isPairingLost: true });
    });
  });
}
