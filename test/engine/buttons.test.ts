import { buttonId, serial } from '../contract/RelayFixture';
import { EngineFixture } from './EngineFixture';

const engine = new EngineFixture();

beforeEach(() => engine.setUp());
afterEach(() => engine.tearDown());

test.each([
  [3.2, 100, false],
  [2.95, 71, false],
  [2.8, 27, false],
  [2.65, 14, false],
  [2.6, 12, true],
  [2.3, 3, true],
  [2, 0, true],
])('reports %d V as %d percent', async (batteryVoltage, batteryPercent, isBatteryLow) => {
  await engine.setUpButton();

  await engine.relay.updateButton({ buttonId, batteryVoltage });

  expect(await engine.getButtonState()).toMatchObject({ batteryPercent, isBatteryLow });
});

test.each([
  [3, 'staleSystemPairing'],
  [4, 'pairingDeclined'],
  [6, 'lockedToAnotherBrand'],
  [9, 'verificationFailed'],
  [10, 'connectedToAnotherDevice'],
  [11, 'tooManyApps'],
  [15, 'connectionFailed'],
  [17, 'connectionLimitReached'],
])('reports scanner error %d as %s', async (scannerErrorCode, failure) => {
  await engine.relay.startPairing();
  const failedState = new Promise((resolve) =>
    engine.relay.subscribeToPairing((state) => state.step === 'failed' && resolve(state)),
  );

  await engine.relay.holdButtonForPairing({ buttonId, serial, scannerErrorCode });

  expect(await failedState).toMatchObject({ failure });
});
