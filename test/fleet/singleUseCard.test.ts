import { appendFileSync, copyFileSync, rmSync, statSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { signSetupCode } from '../../src/setup-code';
import { van } from '../app/AppDriver';
import { EngineFixture } from '../engine/EngineFixture';
import { waitUntil } from '../support/waitUntil';
import { Receiver } from './Receiver';
import { setUpFromCard } from './setUpFromCard';

const receiver = new Receiver();
const phone = new EngineFixture();
const otherPhone = new EngineFixture();
let cardText;
let card;

beforeEach(async () => {
  await receiver.setUp();
  cardText = receiver.createCards();
  card = JSON.parse(cardText);
  await receiver.restartServer();
  await phone.setUp(receiver.launchOptions);
  await otherPhone.setUp(receiver.launchOptions);
});
afterEach(() => Promise.all([phone, otherPhone, receiver].map((fixture) => fixture.tearDown())));

/** Posts without the app, as anyone who has read a token can. */
async function postPress(token) {
  const requestBody = JSON.stringify({ event: 'single', event_id: 'direct-press' });
  const { statusCode, body } = await receiver.postRequest(`Bearer ${token}`, requestBody);
  return { statusCode, reply: body ? JSON.parse(body).button_relay : undefined };
}

async function expectPressResult(engine, status, httpStatus) {
  await engine.relay.simulatePress({ buttonId: van.buttonId, type: 'single' });
  const event = await waitUntil(async () => {
    const [newestEvent] = await engine.listEvents();
    return newestEvent.status !== 'sending' && newestEvent;
  });
  expect(event).toMatchObject({ type: 'single', status, httpStatus });
}

describe('after four taps in an empty app', () => {
  let app;
  beforeEach(async () => {
    app = await setUpFromCard(phone, cardText);
  });

  async function readToken() {
    const { configuration, secrets } = await app.readSavedState();
    return secrets[configuration.buttons[0].binding.tokenRef];
  }

  test('the button is named and bound', async () => {
    expect(await app.listSavedButtons()).toMatchObject([
      { name: 'Van 1', binding: { providerId: 'fleet.example' } },
    ]);
  });

  test("the screen shows the delivered test with the receiver's message", () => {
    expect(screen.getByText('Test delivered')).toBeVisible();
    expect(screen.getByText('Your button is ready')).toBeVisible();
  });

  test('the receiver has recorded the test once', () => {
    expect(receiver.readLog('events.log')).toMatchObject([
      { event: 'test', button_name: 'Van 1', card: 'card-0001.json' },
    ]);
  });

  test('Button Detail reveals the exchanged token', async () => {
    await app.tapControl(/^Token/);

    expect(await screen.findByText(await readToken())).toBeVisible();
    expect(screen.queryByText(card.tok)).toBeNull();
  });

  test('a second phone with a copy of the card gets 401', async () => {
    await screen.unmount();

    await setUpFromCard(otherPhone, cardText);

    expect(await otherPhone.listEvents()).toMatchObject([{ status: 'failed', httpStatus: 401 }]);
  });

  test("a rebind that the card's key signed is refused", async () => {
    await app.tapControl('Rescan QR');

    await app.showCodeToCamera(signSetupCode({ ...card, ver: 2 }, card.k));

    expect(await screen.findByText('Setup code not accepted')).toBeVisible();
    expect(screen.getByText(/^invalid_signature/)).toBeVisible();
  });

  test('an update that the key in secrets.log signed replaces the card', async () => {
    const { signingKey } = receiver.readLog('secrets.log').at(-1);
    receiver.command.runCommand(
      ['create', '--previous', 'cards/card-0001.json', '--json', 'cards/update.json'],
      { env: { SETUP_CODE_EXCHANGED_KEY: signingKey, SETUP_CODE_TOKEN: 'update-token' } },
    );
    rmSync(receiver.command.getPath('cards/card-0001.json'));
    await receiver.restartServer();

    await app.tapControl('Rescan QR');
    await app.showCodeToCamera(receiver.command.readFile('cards/update.json'));
    await app.tapControl('Confirm');

    expect(await screen.findByText('Test delivered')).toBeVisible();
    expect(receiver.readLog('events.log').at(-1).card).toBe('update.json');
  });

  test("a restarted receiver accepts the exchanged token, and refuses the card's", async () => {
    await receiver.restartServer();

    await expectPressResult(phone, 'delivered', 200);
    expect((await postPress(card.tok)).statusCode).toBe(401);
  });

  test("deleting the card's file revokes the button", async () => {
    rmSync(receiver.command.getPath('cards/card-0001.json'));

    await receiver.restartServer();

    await expectPressResult(phone, 'failed', 401);
  });

  test.each([
    [30, false],
    [0, true],
  ])('with MAX_TOKEN_AGE_DAYS %i, a press rotates the token: %j', async (maxAge, isRotated) => {
    const token = await readToken();
    await receiver.restartServer({ MAX_TOKEN_AGE_DAYS: maxAge });

    await expectPressResult(phone, 'delivered', 200);

    expect((await readToken()) !== token).toBe(isRotated);
  });
});

describe('after a copy of the card has finished its setup first', () => {
  beforeEach(async () => {
    await setUpFromCard(otherPhone, cardText);
    await screen.unmount();
    await setUpFromCard(phone, cardText);
  });

  test("the real setup's test fails visibly", () => {
    expect(screen.getByText('Test failed')).toBeVisible();
    expect(screen.queryByText('All set')).toBeNull();
  });

  test('only the copy delivers', async () => {
    await expectPressResult(phone, 'failed', 401);
    await expectPressResult(otherPhone, 'delivered', 200);
  });
});

test('a token that a copy of the card got, but has not used, is revoked by the real setup', async () => {
  const { reply } = await postPress(card.tok);

  await setUpFromCard(phone, cardText);

  expect((await postPress(reply.token)).statusCode).toBe(401);
  await expectPressResult(phone, 'delivered', 200);
});

describe('the receiver', () => {
  test('accepts a token that it issued before a restart', async () => {
    const { reply } = await postPress(card.tok);

    await receiver.restartServer();

    expect((await postPress(reply.token)).statusCode).toBe(200);
  });

  test('keeps a token that it issued after an interrupted write', async () => {
    appendFileSync(receiver.command.getPath('secrets.log'), '\n{"id":"');
    const { reply } = await postPress(card.tok);

    await receiver.restartServer();

    expect((await postPress(reply.token)).statusCode).toBe(200);
  });

  test('records an event once although it is repeated after a restart', async () => {
    await postPress(card.tok);
    await receiver.restartServer();

    expect((await postPress(card.tok)).statusCode).toBe(200);
    expect(receiver.readLog('events.log')).toHaveLength(1);
  });

  test("does not revoke another card's token", async () => {
    await postPress((await postPress(card.tok)).reply.token);

    expect((await postPress('card-token-2')).statusCode).toBe(200);
  });

  test('answers 400 to a body that is not an event', async () => {
    expect((await receiver.postRequest(`Bearer ${card.tok}`, '{')).statusCode).toBe(400);
  });

  test('makes secrets.log readable by its owner only', () => {
    expect(statSync(receiver.command.getPath('secrets.log')).mode & 0o777).toBe(0o600);
  });

  test('does not start if two cards share a token', async () => {
    const { command } = receiver;
    copyFileSync(command.getPath('cards/card-0001.json'), command.getPath('cards/copy.json'));

    await expect(receiver.restartServer()).rejects.toThrow("copy.json repeats another card's tok");
  });
});
