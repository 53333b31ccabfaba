import { screen } from '@testing-library/react-native';
import { van } from '../app/AppDriver';
import { EngineFixture } from '../engine/EngineFixture';
import { defaultSetupCodeFields, tamperWithSetupCode } from '../support/setupCodes';
import { waitUntil } from '../support/waitUntil';
import { AcceptanceDriver } from './AcceptanceDriver';

const token = defaultSetupCodeFields.tok;
const engine = new EngineFixture();
let app: AcceptanceDriver;

beforeEach(async () => {
  await engine.setUp({ manualClock: true });
  app = await AcceptanceDriver.launchApp(engine);
});
afterEach(() => engine.tearDown());

const findControl = (name) => screen.findByRole('button', { name });
const listReceivedEvents = () => engine.endpoint.requests.map(({ body }) => JSON.parse(body).event);

test('1. a fresh install shows the empty state and both actions', async () => {
  expect(await screen.findByText('No buttons yet')).toBeVisible();
  expect(await findControl('Pair button')).toBeEnabled();
  expect(await findControl('Scan setup code')).toBeEnabled();
});

test('2. a paired button named "Van" appears as connected, with a battery percentage', async () => {
  await app.pairButton('Van');

  await app.tapControl('Later');

  expect(await findControl(/^Van, Connected, Battery 100%/)).toBeVisible();
});

test('3. a confirmed setup code shows its host, enabled events and masked token', async () => {
  await app.pairAndScan(app.createCodeText({ ev: ['single', 'hold'] }));

  await app.tapControl('Confirm');

  expect(await screen.findByLabelText('Token, ••••1234')).toBeVisible();
  expect(screen.getByLabelText(`Host, ${new URL(engine.endpoint.getUrl()).host}`)).toBeVisible();
  expect(screen.getByLabelText('Single press, On')).toBeVisible();
  expect(screen.getByLabelText('Double press, Off')).toBeVisible();
  expect(screen.getByLabelText('Hold, On')).toBeVisible();
});

test('4. a code whose url changed after signing is not accepted, and nothing is saved', async () => {
  const url = `${engine.endpoint.getUrl()}/tampered`;

  await app.pairAndScan(tamperWithSetupCode(app.createCodeText(), { url }));

  expect(await screen.findByText('Setup code not accepted')).toBeVisible();
  expect(await app.listSavedButtons()).toMatchObject([{ binding: null }]);
  expect(await app.relay.listSecrets()).toEqual({});
});

test('5. a rebind signed with another key is rejected, and the binding is unchanged', async () => {
  await app.setUpButton();
  const savedState = await app.readSavedState();

  await app.tapControl('Rescan QR');
  await app.showCodeToCamera(app.createCodeText({ ver: 2, k: 'hostile-key', tok: 'hostile' }));

  expect(await screen.findByText('Setup code not accepted')).toBeVisible();
  expect(await app.readSavedState()).toEqual(savedState);
});

test('6. a single press is delivered with the body fields and the Bearer header', async () => {
  await app.setUpButton();

  await app.pressButton('single');

  expect(await findControl(/^Single press, Van, Delivered, HTTP 200/)).toBeVisible();
  const [{ id, occurredAt }] = await engine.listEvents();
  expect(engine.endpoint.requests).toMatchObject([
    {
      method: 'POST',
      url: '/hook',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        'idempotency-key': id,
      },
    },
  ]);
  expect(JSON.parse(engine.endpoint.requests[0].body)).toEqual({
    event: 'single',
    button_serial: van.serial,
    button_name: 'Van',
    occurred_at: occurredAt,
    event_id: id,
    battery: 100,
  });
});

test('7. a disabled hold makes no request and is not logged', async () => {
  await app.setUpButton({ ev: ['single', 'double'] });

  await app.pressButton('hold');
  // Presses are delivered in order, so a request for the hold would precede this one.
  await app.pressButton('single');
  await findControl(/^Single press, Van, Delivered/);

  expect(listReceivedEvents()).toEqual(['single']);
  expect(screen.queryByRole('button', { name: /^Hold, Van/ })).toBeNull();
});

test('8. a press made offline stays queued, and is delivered when the network returns', async () => {
  await app.setUpButton();
  await app.setNetworkAvailable(false);
  await app.pressButton('double');
  await app.relay.advanceClock(120);
  expect(await findControl(/^Double press, Van, Queued/)).toBeVisible();
  expect(listReceivedEvents()).toEqual([]);

  // The engine's clock does not advance from here, so the delivery awaits no timer.
  await app.setNetworkAvailable(true);

  expect(await findControl(/^Double press, Van, Delivered/)).toBeVisible();
  expect(listReceivedEvents()).toEqual(['double']);
});

test('9. status 500 fails the event after 6 attempts, with a notification', async () => {
  await app.setUpButton();
  engine.endpoint.statusCode = 500;
  await app.pressButton();
  await app.tapControl(/^Single press, Van/);

  for (const [index, retryDelaySeconds] of [2, 10, 60, 300, 900].entries()) {
    await screen.findByLabelText(`Attempts, ${index + 1}`);
    await app.relay.advanceClock(retryDelaySeconds);
  }

  expect(await screen.findByRole('heading', { name: 'Failed' })).toBeVisible();
  expect(screen.getByLabelText('Attempts, 6')).toBeVisible();
  expect(engine.endpoint.requests).toHaveLength(6);
  const [{ id: eventId }] = await engine.listEvents();
  expect(await app.relay.listNotifications()).toContainEqual(
    expect.objectContaining({ title: 'Press not delivered', eventId }),
  );
});

test('10. status 401 fails the event after 1 attempt', async () => {
  await app.setUpButton();
  engine.endpoint.statusCode = 401;

  await app.pressButton();
  await app.tapControl(/^Single press, Van, Failed, HTTP 401/);

  expect(await screen.findByLabelText('Attempts, 1')).toBeVisible();
  expect(engine.endpoint.requests).toHaveLength(1);
});

test('11. a press after eviction is delivered in the background, with no JavaScript', async () => {
  await app.setUpButton();
  await screen.unmount();
  await engine.relaunchEngine({ manualClock: true });
  await engine.relay.setForeground(false);
  await engine.relay.advanceClock(3600);

  await engine.relay.simulatePress({ buttonId: van.buttonId, type: 'single' });

  const request = await waitUntil(() => engine.endpoint.requests[0]);
  expect(request).toMatchObject({ method: 'POST', headers: { authorization: `Bearer ${token}` } });
});

test('12. "Delete all data" empties Home and the keychain', async () => {
  await app.setUpButton();
  expect(Object.values(await app.relay.listSecrets())).toContain(token);
  await app.goBack();
  await app.tapControl('Settings');

  await app.tapControl('Delete all data');

  expect(await screen.findByText('No buttons yet')).toBeVisible();
  expect(await app.relay.listSecrets()).toEqual({});
});
