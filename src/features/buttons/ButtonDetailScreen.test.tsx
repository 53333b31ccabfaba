import { act, screen } from '@testing-library/react-native';
import { gate, van } from '../../../test/app/AppDriver';
import { saveFailureAlert, ScreenFixture } from '../../../test/app/ScreenFixture';

let app: ScreenFixture;
beforeEach(() => {
  app = new ScreenFixture();
});

async function openBoundButton(options = {}) {
  await app.seedBoundButton(options);
  await app.openApp('/buttons/van');
}

test.each(['Name, Van', 'State, Connected', 'Battery, 100%', 'Serial, ••••4567'])(
  'has the row "%s"',
  async (label) => {
    await openBoundButton();

    expect(screen.getByLabelText(label)).toBeVisible();
  },
);

test('names the cause while Bluetooth is off', async () => {
  await openBoundButton();

  await act(() => app.relay.setBluetoothState('poweredOff'));

  expect(screen.getByText('Bluetooth is off')).toBeVisible();
});

test('shows when a button that is out of range was last seen', async () => {
  await openBoundButton();

  await act(() => app.relay.updateButton({ buttonId: 'van', isInRange: false }));

  expect(screen.getByLabelText(/^Last seen, /)).toBeVisible();
});

test('shows the host and the path, but not the query', async () => {
  await openBoundButton({ url: 'https://hooks.example:8443/a/b?key=query-secret' });

  expect(screen.getByLabelText('Host, hooks.example:8443')).toBeVisible();
  expect(screen.getByLabelText('Path, /a/b')).toBeVisible();
  expect(screen.queryByText(/query-secret/)).toBeNull();
});

test('shows which events are on', async () => {
  await openBoundButton({ eventsEnabled: { single: true, double: false, hold: true } });

  expect(screen.getByLabelText('Single press, On')).toBeVisible();
  expect(screen.getByLabelText('Double press, Off')).toBeVisible();
  expect(screen.getByLabelText('Hold, On')).toBeVisible();
});

test('Rescan QR opens the scanner for this button', async () => {
  await openBoundButton();

  await app.tapControl('Rescan QR');

  expect(screen).toHavePathnameWithParams('/scan?buttonId=van');
});

test('an unbound button offers a scan in place of Test fire', async () => {
  await app.seedButton();

  await app.openApp('/buttons/van');

  expect(screen.getByRole('button', { name: 'Scan setup code' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Test fire' })).toBeNull();
});

test.each(['/buttons/deleted', '/buttons/deleted/rename'])(
  '%s shows the removal message',
  async (url) => {
    await app.openApp(url);

    expect(screen.getByText('This button was removed')).toBeVisible();
  },
);

describe('recent events', () => {
  test('are limited to 20', async () => {
    await openBoundButton();

    await app.pressRepeatedly(21);

    expect(screen.getAllByRole('button', { name: /^Single press, Van/ })).toHaveLength(20);
  });

  test("exclude another button's events", async () => {
    await app.seedBoundButton({}, gate, 'Gate');
    await openBoundButton();

    await app.pressButton('single', gate);

    expect(screen.getByText(/^No events yet/)).toBeVisible();
  });

  test('link to Event Log, filtered by this button', async () => {
    await openBoundButton();

    await app.tapControl('Open Event Log');

    expect(screen).toHavePathname('/events');
    expect(screen.getByRole('button', { name: 'Button, Van' })).toBeVisible();
  });
});

describe.each(['Unbind endpoint', 'Unpair'])('%s', (controlName) => {
  beforeEach(() => openBoundButton());

  test('deletes the secrets', async () => {
    await app.tapControl(controlName);

    expect(await app.relay.listSecrets()).toEqual({});
  });

  test('changes nothing when it is not confirmed', async () => {
    const savedState = await app.readSavedState();
    app.phone.dialogs.confirmAction.mockResolvedValue(false);

    await app.tapControl(controlName);

    expect(await app.readSavedState()).toEqual(savedState);
  });

  test('warns about the presses that are waiting', async () => {
    await app.setNetworkAvailable(false);
    await app.pressRepeatedly(2);

    await app.tapControl(controlName);

    expect(app.phone.dialogs.confirmAction.mock.lastCall[0].message).toContain(
      '2 waiting presses will be cancelled.',
    );
  });

  test.each([true, false])(
    'asks for a new card only if hasExchangedSecrets (%s)',
    async (hasExchangedSecrets) => {
      await app.emitDeviceState({}, { hasExchangedSecrets });

      await app.tapControl(controlName);

      const [{ message }] = app.phone.dialogs.confirmAction.mock.lastCall;
      expect(message.includes("you'll need a new card")).toBe(hasExchangedSecrets);
    },
  );

  describe('when the save fails', () => {
    let savedState;
    beforeEach(async () => {
      savedState = await app.readSavedState();
      app.channel.failMethod('setConfiguration');
      await app.tapControl(controlName);
    });

    test('shows the save-failure alert', () => {
      expect(app.phone.dialogs.showAlert).toHaveBeenCalledWith(saveFailureAlert);
    });

    test('keeps the saved data', async () => {
      expect(await app.readSavedState()).toEqual(savedState);
    });

    test('still shows the bound button', () => {
      expect(screen.getByText('Ready for a press')).toBeVisible();
    });
  });
});

test('a button that is deleted while its screen is open shows the removal message', async () => {
  await openBoundButton();
  await act(() => app.relay.deleteAllData());

  await app.setAppState('active');

  expect(screen.getByText('This button was removed')).toBeVisible();
});

test('a button whose status the engine cannot read shows the storage error', async () => {
  await openBoundButton();

  await app.emitNotification('deviceStateChanged', {
    bluetoothState: 'poweredOn',
    storageError: 'ioError',
    buttons: [],
  });

  expect(screen.getByRole('heading', { name: "Presses can't be saved" })).toBeVisible();
});

test('Unbind endpoint keeps the button', async () => {
  await openBoundButton();

  await app.tapControl('Unbind endpoint');

  expect(await app.listSavedButtons()).toMatchObject([{ serial: van.serial, binding: null }]);
});

test('Unpair returns to a Home without the button', async () => {
  await openBoundButton();

  await app.tapControl('Unpair');

  expect(screen.getByText('No buttons yet')).toBeVisible();
});

test('Unpair makes the SDK forget the button', async () => {
  await openBoundButton();

  await app.tapControl('Unpair');

  expect(app.channel.listCalls('forgetButton')).toEqual([{ buttonId: 'van' }]);
});

describe('secrets', () => {
  test.each(['urlRef', 'tokenRef'])('a missing item for %s is reported', async (referenceName) => {
    await openBoundButton({ [referenceName]: 'deleted' });

    expect(screen.getByText('Setup code missing')).toBeVisible();
  });

  test('the recovery action for a missing item unbinds the button and opens the scanner', async () => {
    await openBoundButton({ urlRef: 'deleted' });

    await app.tapControl('Unbind, then scan');

    expect(await app.listSavedButtons()).toMatchObject([{ binding: null }]);
    expect(screen).toHavePathnameWithParams('/scan?buttonId=van');
  });

  test('an unreadable keychain is not reported as a missing setup code', async () => {
    app.phone.keychain.getSecret.mockRejectedValue(new Error('errSecInteractionNotAllowed'));

    await openBoundButton();

    expect(screen.getByText("The path and the token couldn't be read.")).toBeVisible();
    expect(screen.queryByText('Setup code missing')).toBeNull();
  });
});
