import { act, screen } from '@testing-library/react-native';
import { ScreenFixture } from '../../../test/app/ScreenFixture';
import { createSetupCodeText } from '../../../test/support/setupCodes';

let app: ScreenFixture;
beforeEach(() => {
  app = new ScreenFixture();
});

async function openBoundButton() {
  await app.seedBoundButton();
  await app.openApp('/buttons/van');
}

async function confirmCode(fields = {}) {
  await app.openScannedCode(createSetupCodeText(fields));
  await app.tapControl('Confirm');
}

const listTestTypes = () =>
  app.postRequest.mock.calls.map(([{ body }]) => JSON.parse(body).test_event);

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

  test('shows the status code and the latency', async () => {
    app.postRequest.mockResolvedValue({ httpStatus: 202 });

    await app.tapControl('Test fire');

    expect(screen.getByLabelText(/^Response, HTTP 202 · \d+ ms$/)).toBeVisible();
  });

  test('shows the start of the response body', async () => {
    app.postRequest.mockResolvedValue({ httpStatus: 200, body: 'Workflow started' });

    await app.tapControl('Test fire');

    expect(screen.getByText('Workflow started')).toBeVisible();
  });

  test("shows the reply's message as plain text", async () => {
    const message = '<b>Checked in</b> until **15:30**';
    app.channel.transformResults('sendTestEvent', (result) => ({ ...result, message }));

    await app.tapControl('Test fire');

    expect(screen.getByText(message)).toBeVisible();
  });

  test('shows the cause of a failure', async () => {
    await app.setNetworkAvailable(false);

    await app.tapControl('Test fire');

    expect(screen.getByRole('alert')).toHaveTextContent(/Test failed.*no internet connection/);
  });

  test('shows no present-tense offline message once the network has returned', async () => {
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

describe('a test that the Local Network prompt interrupts', () => {
  const denial = { errorCode: 'localNetworkDenied' };
  beforeEach(() => openBoundButton());

  test('is repeated when the app becomes active', async () => {
    app.postRequest.mockResolvedValueOnce(denial);
    await app.chooseOption('Test fire', 'Hold');

    await app.setAppState('active');

    expect(listTestTypes()).toEqual(['hold', 'hold']);
  });

  test('is repeated if its result arrives after the app became active', async () => {
    let resolveRequest;
    app.postRequest.mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
    await app.tapControl('Test fire');
    await app.setAppState('active');

    await act(async () => resolveRequest(denial));

    expect(screen.getByText('Test delivered')).toBeVisible();
  });

  test('is not repeated once it is delivered', async () => {
    app.postRequest.mockResolvedValueOnce(denial);
    await app.tapControl('Test fire');
    await app.setAppState('active');

    await app.setAppState('active');

    expect(listTestTypes()).toHaveLength(2);
  });

  test('links to Settings', async () => {
    app.postRequest.mockResolvedValue(denial);
    await app.tapControl('Test fire');

    await app.tapControl('Open Settings');

    expect(app.phone.system.openSettings).toHaveBeenCalled();
  });
});

describe('send_test_on_confirm', () => {
  test('shows the result of its test', async () => {
    await app.seedButton();

    await confirmCode({ send_test_on_confirm: true });

    expect(screen.getByText('Test delivered')).toBeVisible();
  });

  test('sends no second test when Button Detail is opened again', async () => {
    await app.seedButton();
    await confirmCode({ send_test_on_confirm: true });
    await app.goBack();

    await app.tapControl(/^Van,/);

    expect(listTestTypes()).toEqual(['single']);
  });

  describe('after Rescan QR', () => {
    beforeEach(async () => {
      await openBoundButton();
      await app.tapControl('Rescan QR');
      await app.showCodeToCamera(createSetupCodeText({ ver: 2, send_test_on_confirm: true }));
      await app.tapControl('Confirm');
    });

    test('sends one test', () => {
      expect(listTestTypes()).toEqual(['single']);
    });

    test('shows the result on the new Button Detail', () => {
      expect(screen.getByText('Test delivered')).toBeVisible();
    });
  });
});

describe('"All set"', () => {
  beforeEach(() => app.seedButton());

  test('suggests a test if none was sent', async () => {
    await confirmCode();

    expect(screen.getByText('All set. Try Test fire.')).toBeVisible();
  });

  test('suggests no test after one was delivered', async () => {
    await confirmCode({ send_test_on_confirm: true });

    expect(screen.getByText('All set')).toBeVisible();
  });

  test.each([
    ['the pairing is lost', () => app.relay.updateButton({ buttonId: 'van', isUnpaired: true })],
    ['Bluetooth is off', () => app.relay.setBluetoothState('poweredOff')],
    ['the test has failed', () => app.postRequest.mockResolvedValue({ httpStatus: 401 })],
    ['the test is in flight', () => app.postRequest.mockReturnValue(new Promise(() => {}))],
  ])('is not shown while %s', async (_description, injectFault) => {
    await injectFault();

    await confirmCode({ send_test_on_confirm: true });

    expect(screen.queryByText(/^All set/)).toBeNull();
  });
});
