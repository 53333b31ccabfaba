import { screen } from '@testing-library/react-native';
import { EngineFixture } from '../engine/EngineFixture';
import { defaultSetupCodeFields } from '../support/setupCodes';
import { waitUntil } from '../support/waitUntil';
import { AcceptanceDriver } from './AcceptanceDriver';

const engine = new EngineFixture();
let app: AcceptanceDriver;

beforeEach(async () => {
  await engine.setUp({ manualClock: true });
  app = await AcceptanceDriver.launchApp(engine);
});
afterEach(() => engine.tearDown());

async function pressAndReceiveRequest() {
  await app.pressButton();
  return waitUntil(() => engine.endpoint.requests[0]);
}

test('the confirmation sheet mentions each field that changes what a press does', async () => {
  await app.pairAndScan(
    app.createCodeText({
      ev: ['single'],
      ttl_seconds: 30,
      send_single_on_release: true,
      body_template: { text: '{{event}}' },
      accept_redirect: true,
    }),
  );

  await app.tapControl(/^Options/);

  expect(screen.getByText(/within 30 seconds fails/)).toBeVisible();
  expect(screen.getByText(/Two quick presses send two events/)).toBeVisible();
  expect(screen.getByText(/provider's own message/)).toBeVisible();
  expect(screen.getByText(/redirect from the server counts as delivered/)).toBeVisible();
});

test('a code without tok sends no authentication header', async () => {
  await app.setUpButton({ tok: undefined });

  const { headers } = await pressAndReceiveRequest();

  expect(headers).not.toHaveProperty('authorization');
});

test('headers are added to the request', async () => {
  await app.setUpButton({ headers: { 'X-Fleet': 'north-7' } });

  const { headers } = await pressAndReceiveRequest();

  expect(headers['x-fleet']).toBe('north-7');
});

describe('token_header_name', () => {
  beforeEach(() => app.setUpButton({ token_header_name: 'X-Api-Key' }));

  test('carries the token in place of Authorization', async () => {
    const { headers } = await pressAndReceiveRequest();

    expect(headers['x-api-key']).toBe(defaultSetupCodeFields.tok);
    expect(headers).not.toHaveProperty('authorization');
  });

  test('is redacted in Event Detail', async () => {
    await app.pressButton();

    await app.tapControl(/^Single press, Van, Delivered/);

    expect(await screen.findByText(/X-Api-Key: \[redacted\]/)).toBeVisible();
  });
});

test.each(['"}, @everyone', '{{event_id}} \\'])(
  'the button name %s stays text in body_template',
  async (name) => {
    await app.setUpButton({ body_template: { text: '{{button_name}}: {{event}}' } }, name);

    const { body } = await pressAndReceiveRequest();

    expect(JSON.parse(body)).toEqual({ text: `${name}: single` });
  },
);

test.each([
  [true, 'Delivered'],
  [undefined, 'Failed'],
])('with accept_redirect %s, status 302 is shown as %s', async (acceptRedirect, expectedStatus) => {
  await app.setUpButton({ accept_redirect: acceptRedirect });
  engine.endpoint.statusCode = 302;

  await app.pressButton();

  const name = new RegExp(`^Single press, Van, ${expectedStatus}, HTTP 302`);
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

test('with send_single_on_release, two quick presses send two events', async () => {
  await app.setUpButton({ ev: ['single'], send_single_on_release: true });

  await app.pressButton('double');

  await waitUntil(() => engine.endpoint.requests.length === 2);
  const bodies = engine.endpoint.requests.map(({ body }) => JSON.parse(body));
  expect(bodies).toMatchObject([{ event: 'single' }, { event: 'single' }]);
});

describe('with ttl_seconds 30, a press followed by five minutes offline', () => {
  beforeEach(async () => {
    await app.setUpButton({ ttl_seconds: 30 });
    await app.setNetworkAvailable(false);
    await app.pressButton('hold');
    await app.relay.advanceClock(300);
    await app.setNetworkAvailable(true);
  });

  test('is not sent', async () => {
    const firstRequest = await pressAndReceiveRequest();

    expect(JSON.parse(firstRequest.body).event).toBe('single');
  });

  test('is shown as failed, with the cause', async () => {
    const name = /^Hold, Van, Failed.*It couldn't be sent in time/;

    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  test('raises a notification', async () => {
    const [{ id: eventId }] = await engine.listEvents();

    expect(await app.relay.listNotifications()).toContainEqual(
      expect.objectContaining({ eventId }),
    );
  });
});
