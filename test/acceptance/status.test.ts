import { setTimeout } from 'node:timers/promises';
import { screen, waitFor } from '@testing-library/react-native';
import { formatTime } from '../../src/ui/format';
import { gate, van } from '../app/AppDriver';
import { EngineFixture } from '../engine/EngineFixture';
import { waitUntil } from '../support/waitUntil';
import { AcceptanceDriver } from './AcceptanceDriver';

const engine = new EngineFixture();
let app: AcceptanceDriver;

/** Each test starts on Home, with a bound button named "Van". */
beforeEach(async () => {
  await engine.setUp({ manualClock: true });
  app = await AcceptanceDriver.launchApp(engine);
  await addButton('Van', van);
});
afterEach(() => engine.tearDown());

const findHeading = (name) => screen.findByRole('heading', { name });
const findControl = (name) => screen.findByRole('button', { name });

async function addButton(name, hardware) {
  await app.setUpButton({}, name, hardware);
  await app.goBack();
}

async function rescanVan(fields = {}) {
  await app.tapControl(/^Van,/);
  await app.tapControl('Rescan QR');
  await confirmCode({ ver: 2, tok: 'next-token', ...fields });
}

async function confirmCode(fields) {
  await app.showCodeToCamera(app.createCodeText(fields));
  await app.tapControl('Confirm');
  await findControl('Test fire');
  await app.goBack();
}

/** Resolves to the event once its first attempt has received `statusCode`. */
async function pressWithResponse(statusCode, hardware = van, type = 'single') {
  engine.endpoint.statusCode = statusCode;
  await app.pressButton(type, hardware);
  return waitUntil(async () => {
    const [event] = await engine.listEvents();
    return event.attempts > 0 && event;
  });
}

async function failPresses(pressCount) {
  for (let index = 0; index < pressCount; index++) await pressWithResponse(401);
}

describe('after five refused presses, a new code and a delivered press', () => {
  beforeEach(async () => {
    await failPresses(5);
    await rescanVan();
    await pressWithResponse(200);
    await findControl(/^Van,.*Delivered/);
  });

  test('Home still counts the five', async () => {
    expect(await findHeading('5 presses not delivered')).toBeVisible();
  });

  test.each([
    ['Resend', 11],
    ['Dismiss', 6],
  ])('"%s" turns Home green after %i requests in all', async (controlName, requestCount) => {
    await app.tapControl(controlName);

    await findHeading('Presses are getting through');
    expect(engine.endpoint.requests).toHaveLength(requestCount);
  });
});

test('a hold that fails after a later press was delivered is shown on Home', async () => {
  await pressWithResponse(500, van, 'hold');
  await pressWithResponse(200);
  engine.endpoint.statusCode = 422;

  await app.relay.advanceClock(2);

  expect(await findHeading('1 press not delivered')).toBeVisible();
});

describe('a refused token stays on Home', () => {
  beforeEach(() => pressWithResponse(401));

  test('after Clear log', async () => {
    await app.tapControl('Event Log');
    await screen.findByRole('button', { name: 'Clear log', disabled: false });
    await app.tapControl('Clear log');
    await findHeading('No events yet');

    await app.goBack();

    await findHeading('Last delivery failed');
    expect(screen.getByText(/^The server refused the token/)).toBeVisible();
  });

  test('while a test is in flight', async () => {
    await app.tapControl('Dismiss');
    engine.endpoint.delayMs = 60_000;
    await app.tapControl(/^Van,/);
    await app.tapControl('Test fire');
    await findControl(/^Test, Van, Sending/);

    await app.goBack();

    expect(await screen.findByText(/^The server refused the token/)).toBeVisible();
  });
});

describe('in airplane mode with a waiting press, both connections have failed', () => {
  const pathLabel = /between the button and this iPhone, and between this iPhone and the server/;

  beforeEach(async () => {
    await app.setNetworkAvailable(false);
    await app.pressButton();
    await app.relay.setBluetoothState('poweredOff');
  });

  test('on Home', async () => {
    expect(await screen.findByLabelText(pathLabel)).toBeVisible();
  });

  test('on Button Detail', async () => {
    await app.tapControl(/^Van,/);
    await findControl('Test fire');

    expect(await screen.findByLabelText(pathLabel)).toBeVisible();
  });
});

describe('with several buttons', () => {
  beforeEach(() => addButton('Gate', gate));

  test('Home names all four that got status 401', async () => {
    const dock = { ...van, buttonId: 'dock', serial: 'BG12-C11111' };
    const yard = { ...van, buttonId: 'yard', serial: 'BG12-E22222' };
    await addButton('Dock', dock);
    await addButton('Yard', yard);

    for (const hardware of [van, gate, dock, yard]) await pressWithResponse(401, hardware);

    expect(await screen.findByText('Van, Gate, Dock, Yard')).toBeVisible();
  });

  test('Home gives each its own cause', async () => {
    await pressWithResponse(503, van);
    await pressWithResponse(401, gate);

    await findHeading('2 buttons need attention');
    const [vanBanner, gateBanner] = screen.getAllByRole('alert');
    expect(vanBanner).toHaveTextContent(/^Van1 press waitingThe server had a problem/);
    expect(gateBanner).toHaveTextContent(/^Gate1 press not deliveredThe server refused the token/);
  });

  test('a test that failed offline does not hide a button that is out of range', async () => {
    await app.setNetworkAvailable(false);
    await app.relay.sendTestEvent(van.buttonId, 'single');
    await app.setNetworkAvailable(true);

    await app.relay.updateButton({ buttonId: gate.buttonId, isInRange: false });

    expect(await findHeading('Button not connected')).toBeVisible();
  });
});

describe('offline', () => {
  test('rows lose that cause once the network is back and the server is slow', async () => {
    await app.tapControl('Event Log');
    await app.setNetworkAvailable(false);
    for (const type of ['single', 'double', 'hold']) await app.pressButton(type);
    await findControl(/^Hold, Van, Queued.*no internet connection/);
    engine.endpoint.delayMs = 60_000;

    await app.setNetworkAvailable(true);

    await findControl(/^Single press, Van, Sending/);
    await waitFor(() => expect(screen.queryAllByText(/no internet connection/)).toHaveLength(0));
  });

  test('Home shows the deadline that ttl_seconds gives a press', async () => {
    await rescanVan({ ttl_seconds: 90 });
    await app.setNetworkAvailable(false);

    await app.pressButton();

    const [{ occurredAt }] = await engine.listEvents();
    const deadline = formatTime(new Date(Date.parse(occurredAt) + 90_000).toISOString());
    expect(await screen.findByLabelText(`Fails if not sent by, ${deadline}`)).toBeVisible();
  });

  test('Event Detail shows no next attempt for a retry that is overdue', async () => {
    await pressWithResponse(503);
    await app.tapControl('Event Log');
    await app.tapControl(/^Single press, Van/);
    await screen.findByLabelText(/^Next attempt/);

    await app.setNetworkAvailable(false);
    await app.relay.advanceClock(60);

    await screen.findByLabelText(/^Fails if not sent by/);
    expect(screen.queryByLabelText(/^Next attempt/)).toBeNull();
  });
});

test('a press that waits behind status 429 shows that cause', async () => {
  await pressWithResponse(429);
  await app.tapControl('Event Log');

  await app.pressButton('hold');

  expect(await findControl(/^Hold, Van, Queued.*too many requests/)).toBeVisible();
});

test('status 404 after a delivery suggests a resend', async () => {
  await pressWithResponse(200);

  await pressWithResponse(404);

  expect(await screen.findByText(/It worked before, so resend/)).toBeVisible();
});

test('an event from before a rescan shows the request that was sent', async () => {
  await pressWithResponse(200);
  await rescanVan({ token_header_name: 'X-Api-Key', body_template: { text: '{{event}}' } });
  await app.tapControl('Event Log');

  await app.tapControl(/^Single press, Van/);

  expect(await screen.findByText(/Authorization: Bearer \[redacted\]/)).toBeVisible();
  expect(JSON.parse(screen.getByText(/"event_id"/).props.children)).toEqual(
    JSON.parse(engine.endpoint.requests[0].body),
  );
});

describe('Resend', () => {
  test('of a delivered event leaves it delivered after status 409', async () => {
    await pressWithResponse(200);
    engine.endpoint.statusCode = 409;
    await app.tapControl('Event Log');
    await app.tapControl(/^Single press, Van/);

    await app.tapControl('Resend');

    await screen.findByLabelText(/^Attempt at .*HTTP 409/);
    expect(await findHeading('Delivered')).toBeVisible();
  });

  test('sends one request for two taps that are 250 ms apart', async () => {
    await pressWithResponse(401);
    await app.tapControl('See what happened');
    await findHeading('Failed');

    await app.tapControl('Resend');
    await setTimeout(250);
    await app.tapControl('Resend');

    await screen.findByRole('button', { name: 'Resend', disabled: false });
    expect(engine.endpoint.requests).toHaveLength(2);
  });

  test('delivers 8 failures to a server that accepts one request a second', async () => {
    await failPresses(8);
    await findHeading('8 presses not delivered');
    engine.endpoint.statusCode = 200;
    engine.endpoint.on('request', () => (engine.endpoint.statusCode = 429));

    await app.tapControl('Resend');
    await findHeading('7 presses waiting');
    await waitUntil(async () => {
      const { pendingCount, waitReason } = await engine.getButtonState();
      if (waitReason) {
        engine.endpoint.statusCode = 200;
        await app.relay.advanceClock(1);
      }
      return pendingCount === 0;
    });

    expect(await findHeading('Presses are getting through')).toBeVisible();
  });

  test("of all failures gives a new provider none of the old one's events", async () => {
    await pressWithResponse(401);
    await app.relay.sendTestEvent(van.buttonId, 'single');
    await app.tapControl(/^Van,/);
    await app.tapControl('Unbind endpoint');
    await app.tapControl('Scan setup code');
    await confirmCode({ pid: 'next.example', url: `${engine.endpoint.getUrl()}/next` });
    const { id } = await pressWithResponse(401, van, 'hold');
    engine.endpoint.statusCode = 200;
    await app.tapControl('Event Log');

    await app.tapControl('Resend all failed');

    await findControl(/^Hold, Van, Delivered/);
    const requests = engine.endpoint.requests.filter(({ url }) => url === '/hook/next');
    expect(requests.map(({ headers }) => headers['idempotency-key'])).toEqual([id, id]);
  });
});

test('a retention step that is not confirmed deletes no event', async () => {
  const ageSeconds = 6.5 * 86_400;
  await pressWithResponse(200);
  await app.relay.advanceClock(ageSeconds);
  app.phone.dialogs.confirmAction.mockResolvedValue(false);
  await app.tapControl('Settings');
  const getTime = jest.spyOn(Date, 'now');
  getTime.mockImplementation(() => new Date().getTime() + ageSeconds * 1000);

  await app.tapControl('Fewer days');
  await waitUntil(() => app.phone.dialogs.confirmAction.mock.lastCall).finally(() =>
    getTime.mockRestore(),
  );

  expect(await engine.listEvents()).toHaveLength(1);
});
