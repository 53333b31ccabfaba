import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { van } from '../../../test/app/AppDriver';
import { ScreenFixture } from '../../../test/app/ScreenFixture';

let app: ScreenFixture;
beforeEach(() => {
  app = new ScreenFixture();
});

describe('while scanning', () => {
  beforeEach(() => app.openApp('/pair'));

  test('shows "Hold for 7 seconds"', () => {
    expect(screen.getByText('Hold for 7 seconds')).toBeVisible();
  });

  test.each([
    ['searching', 'Finding the button'],
    ['connecting', 'Connecting'],
    ['verifying', 'Verifying'],
  ])('the step %s marks "%s" as in progress', async (step, label) => {
    await app.emitNotification('pairingChanged', { step });

    expect(screen.getByLabelText(`${label}, in progress`)).toBeVisible();
  });

  test('VoiceOver announces a found button', async () => {
    await app.emitNotification('pairingChanged', { step: 'connecting' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Button found');
  });

  test('leaving the screen stops the scan', async () => {
    await app.goBack();

    expect(app.channel.listCalls('stopPairing')).toHaveLength(1);
  });

  test('Retry after a timeout scans again', async () => {
    await app.emitNotification('pairingChanged', { step: 'failed', failure: 'notFound' });

    await app.tapControl('Retry');

    expect(app.channel.listCalls('startPairing')).toHaveLength(2);
  });

  test('a button that is paired to another phone shows "Hold 7 s to reset"', async () => {
    await app.holdButtonForPairing({ ...van, pairingFailure: 'connectedToAnotherDevice' });

    expect(screen.getByText('Hold 7 s to reset')).toBeVisible();
  });

  test.each([
    ['notFound', /hold the button for 7 seconds/],
    ['staleSystemPairing', /Forget it in Settings > Bluetooth/],
    ['pairingDeclined', /tap Pair/],
    ['lockedToAnotherBrand', /locked to another brand/],
    ['verificationFailed', /couldn't be verified/],
    ['connectedToAnotherDevice', /Disconnect it from the other phone or hub/],
    ['tooManyApps', /Remove it from another app/],
    ['connectionFailed', /Move closer/],
    ['connectionLimitReached', /Disconnect another Bluetooth device/],
  ])('the failure %s shows %s', async (pairingFailure, expectedText) => {
    await app.holdButtonForPairing({ ...van, pairingFailure });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('switching Bluetooth off shows "Bluetooth is off"', async () => {
    await act(() => app.relay.setBluetoothState('poweredOff'));

    expect(screen.getByText('Bluetooth is off')).toBeVisible();
  });

  test.each(['poweredOff', 'unauthorized'])(
    'the scan resumes when Bluetooth is no longer %s',
    async (state) => {
      await act(() => app.relay.setBluetoothState(state));

      await act(() => app.relay.setBluetoothState('poweredOn'));

      expect(screen.getByLabelText('Finding the button, in progress')).toBeVisible();
    },
  );
});

describe('the Bluetooth permission', () => {
  test('is not requested on Home', async () => {
    await app.openApp();

    expect(app.channel.listCalls('startPairing')).toHaveLength(0);
  });

  test('has an instruction on screen while its prompt is open', async () => {
    await app.relay.setBluetoothState('unknown');

    await app.openApp('/pair');

    expect(screen.getByText(/allow Button Relay to use Bluetooth/)).toBeVisible();
  });

  test('links to Settings once it is denied', async () => {
    await app.relay.setBluetoothState('unauthorized');
    await app.openApp('/pair');

    await app.tapControl('Open Settings');

    expect(app.phone.system.openSettings).toHaveBeenCalled();
  });
});

describe('once a button has paired', () => {
  beforeEach(async () => {
    await app.openApp('/pair');
    await app.holdButtonForPairing();
  });

  test('it is saved before it is named', async () => {
    expect(await app.listSavedButtons()).toEqual([
      {
        id: 'van',
        serial: van.serial,
        name: 'Button 1',
        pairedAt: new Date().toISOString(),
        binding: null,
      },
    ]);
  });

  test('the name field holds the default name', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Button 1');
  });

  test('the success haptic plays', () => {
    expect(app.phone.system.playHaptic.mock.calls).toEqual([['success']]);
  });

  test('"Scan setup code" opens Scan QR for that button', async () => {
    await app.tapControl('Scan setup code');

    expect(screen).toHavePathnameWithParams('/scan?buttonId=van');
  });

  test('a name of only spaces keeps the form open, with its error', async () => {
    await app.typeName('   ');

    await app.tapControl('Scan setup code');

    expect(screen.getByText('Enter a name.')).toBeVisible();
  });

  test('"Later" shows the named button on Home', async () => {
    await app.typeName('Van');

    await app.tapControl('Later');

    expect(screen.getByRole('button', { name: /^Van, Connected/ })).toBeVisible();
  });
});

describe('when a paired button cannot be saved', () => {
  beforeEach(async () => {
    app.channel.failMethod('setConfiguration');
    await app.openApp('/pair');
    await app.holdButtonForPairing();
  });

  test('the screen shows the save failure', () => {
    expect(screen.getByText("Couldn't save the button")).toBeVisible();
  });

  test('Retry saves it without another hold', async () => {
    app.channel.clearMethodFailure('setConfiguration');

    await app.tapControl('Retry');

    expect(await app.listSavedButtons()).toHaveLength(1);
  });
});

test('pairing a known serial replaces its id and pairedAt, and keeps its name and binding', async () => {
  await app.seedBoundButton();
  const [savedButton] = await app.listSavedButtons();
  await app.openApp('/pair');

  await app.holdButtonForPairing({ ...van, buttonId: 'new-id' });

  expect(await app.listSavedButtons()).toEqual([
    { ...savedButton, id: 'new-id', pairedAt: new Date().toISOString() },
  ]);
});
