import { screen } from '@testing-library/react-native';
import { van } from '../app/AppDriver';
import { EngineFixture } from '../engine/EngineFixture';
import { waitUntil } from '../support/waitUntil';
import { AcceptanceDriver } from './AcceptanceDriver';

const engine = new EngineFixture();
let app: AcceptanceDriver;

beforeEach(async () => {
  await engine.setUp({ manualClock: true });
  app = await AcceptanceDriver.launchApp(engine);
});
afterEach(() => engine.tearDown());

describe('someone who was handed a button and a card', () => {
  test('scans first, and has a working button after four taps', async () => {
    await app.tapControl('Scan setup code');
    await app.showCodeToCamera(app.createCodeText({ bind: van.serial }));
    await app.tapControl('Pair button');
    await app.holdButtonForPairing();
    await app.tapControl('Continue');
    await app.tapControl('Confirm');
    await screen.findByText('Ready for a press');

    await app.pressButton();

    expect(await screen.findByText('Presses are getting through')).toBeVisible();
  });

  test('is offered Retry when no button is found in 30 s', async () => {
    await app.tapControl('Pair button');
    await screen.findByLabelText('Finding the button, in progress');

    await app.relay.advanceClock(30);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });

  test('sees the failure cause of a press before the scan', async () => {
    await app.pairButton();
    await app.tapControl('Later');
    await app.tapControl('Event Log');

    await app.pressButton();
    await app.tapControl(/^Single press, Van, Failed/);

    expect(await screen.findByText(/Scan a setup code, then resend it/)).toBeVisible();
  });
});

describe('a driver', () => {
  beforeEach(async () => {
    await app.setUpButton();
    await app.goBack();
  });

  test('sees on Home how many presses wait for a server that is down', async () => {
    engine.endpoint.statusCode = 503;

    await app.pressButton();
    await app.pressButton();

    expect(await screen.findByText('2 presses waiting')).toBeVisible();
    expect(await screen.findByText(/^The server had a problem. Presses are saved/)).toBeVisible();
  });

  test('resends the failed presses with the token of a new setup code', async () => {
    engine.endpoint.statusCode = 401;
    await app.pressButton();
    const failedEvent = await engine.waitForNewestEvent('failed');
    engine.endpoint.statusCode = 200;
    await app.tapControl('Scan setup code');
    await app.showCodeToCamera(app.createCodeText({ ver: 2, tok: 'next-token' }));
    await app.tapControl('Confirm');
    await app.tapControl('Open Event Log');

    await app.tapControl('Resend all failed');

    await screen.findByRole('button', { name: /^Single press, Van, Delivered/ });
    expect(engine.endpoint.requests[1].headers).toMatchObject({
      authorization: 'Bearer next-token',
      'idempotency-key': failedEvent.id,
    });
  });

  test('sees a press that was delivered while the app was evicted', async () => {
    await screen.unmount();
    await engine.relaunchEngine();
    await engine.relay.simulatePress({ buttonId: van.buttonId, type: 'hold' });
    await engine.waitForNewestEvent('delivered');

    await AcceptanceDriver.launchApp(engine);

    expect(await screen.findByRole('button', { name: /^Van, .*Delivered$/ })).toBeVisible();
  });
});

describe('an integrator', () => {
  beforeEach(() => app.setUpButton());

  test('sees the response to a test fire', async () => {
    engine.endpoint.statusCode = 202;

    await app.chooseOption('Test fire', 'Hold');

    expect(await screen.findByText('{"status":202}')).toBeVisible();
  });

  test('sees each attempt, and when the next one is due', async () => {
    engine.endpoint.statusCode = 500;
    await app.pressButton();
    await app.tapControl(/^Single press, Van, Queued, HTTP 500/);
    engine.endpoint.statusCode = 503;

    await app.relay.advanceClock(2);

    expect(await screen.findByLabelText(/^Attempt at .*HTTP 503 · [\d,]+ ms$/)).toBeVisible();
    expect(screen.getByLabelText(/^Attempt at .*HTTP 500 · [\d,]+ ms$/)).toBeVisible();
    expect(screen.getByLabelText(/^Next attempt, /)).toBeVisible();
  });

  test('shares a log that holds no secret', async () => {
    await app.pressButton();
    const { id } = await engine.waitForNewestEvent('delivered');
    await app.tapControl('Open Event Log');
    await screen.findByRole('button', { name: 'Share log', disabled: false });

    await app.tapControl('Share log');

    const [{ text }] = await waitUntil(() => app.phone.system.shareFile.mock.lastCall);
    const secrets = Object.values(await app.relay.listSecrets());
    expect(JSON.parse(text).events).toMatchObject([{ id }]);
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });
});
