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

test('shows the state, the battery and the masked serial', async () => {
  await openBoundButton();

  expect(screen.getByLabelText('State, Connected')).toBeVisible();
  expect(screen.getByLabelText('Battery, 100%')).toBeVisible();
  expect(screen.getByLabelText('Serial, ••••4567')).toBeVisible();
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
  '%s says that the button was removed',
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

  test("leave out another button's events", async () => {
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

describe('Test fire', () => {
  beforeEach(() => openBoundButton());

  test('sends the chosen event type', async () => {
    await app.chooseOption('Test fire', 'Hold');

    expect(JSON.parse(app.postRequest.mock.lastCall[0].body)).toMatchObject({
      event: 'test',
      test_event: 'hold',
    });
  });

  test('sends nothing when it is cancelled', async () => {
    app.phone.dialogs.chooseOption.mockResolvedValue(null);

    await app.tapControl('Test fire');

    expect(app.postRequest).not.toHaveBeenCalled();
  });

  test('shows the code, the latency and the start of the response inline', async () => {
    app.postRequest.mockResolvedValue({ httpStatus: 202, body: 'Workflow started' });

    await app.tapControl('Test fire');

    expect(screen.getByLabelText(/^Response, HTTP 202 · \d+ ms$/)).toBeVisible();
    expect(screen.getByText('Workflow started')).toBeVisible();
  });

  test('explains a failure inline', async () => {
    await app.setNetworkAvailable(false);

    await app.tapControl('Test fire');

    expect(screen.getByRole('alert')).toHaveTextContent(/Test failed.*no internet connection/);
  });

  test('does not call the phone offline once the network has returned', async () => {
    await app.setNetworkAvailable(false);
    await app.tapControl('Test fire');

    await app.setNetworkAvailable(true);

    expect(screen.queryAllByText(/has no internet connection/)).toEqual([]);
  });

  test('is disabled until the result arrives', async () => {
    app.postRequest.mockReturnValue(new Promise(() => {}));

    await app.tapControl('Test fire');

    expect(screen.getByRole('button', { name: 'Test fire' })).toBeDisabled();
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
      "2 waiting presses won't be sent.",
    );
  });

  test('changes nothing and says so when the save fails', async () => {
    const savedState = await app.readSavedState();
    app.channel.failMethod('setConfiguration');

    await app.tapControl(controlName);

    expect(app.phone.dialogs.showAlert).toHaveBeenCalledWith(saveFailureAlert);
    expect(await app.readSavedState()).toEqual(savedState);
    expect(screen.getByText('Ready for a press')).toBeVisible();
  });
});

test('a button that is deleted while its screen is open says so', async () => {
  await openBoundButton();
  await act(() => app.relay.deleteAllData());

  await app.setAppState('active');

  expect(screen.getByText('This button was removed')).toBeVisible();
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
  test.each(['urlRef', 'tokenRef', 'signingKeyRef'])(
    'a missing item for %s is reported',
    async (referenceName) => {
      await openBoundButton({ [referenceName]: 'deleted' });

      expect(screen.getByText('Setup code missing')).toBeVisible();
    },
  );

  test('the repair for a missing item unbinds the button and opens the scanner', async () => {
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
