import { createHash } from 'node:crypto';
import { findFreePort } from '../support/findFreePort';
import { waitUntil } from '../support/waitUntil';
import { InteropFixture } from './InteropFixture';
import { startNodeRed } from './startNodeRed';

const token = 'example-token';

const fixture = new InteropFixture();
let port;
let nodeRed;

beforeEach(async () => {
  await fixture.setUpWithTls();
  fixture.command.writeFile('actions.log', '');
  port = await findFreePort();
});
afterEach(() => nodeRed.stopServer());
afterEach(() => fixture.tearDown());

async function startFlow(options) {
  nodeRed = await startNodeRed({ directory: fixture.command.directory, port, ...options });
}

function bindWithRecipe(values) {
  return fixture.bindButton(
    fixture.createRecipeCode('Node-RED', { origin: nodeRed.origin, ...values }),
  );
}

/** Resolves to the payloads that the action has received, once `event` is among them. */
function waitForAction(event) {
  return waitUntil(() => {
    const lines = fixture.command.readFile('actions.log').split('\n').slice(0, -1);
    const payloads = lines.map((line) => JSON.parse(line));
    return payloads.some((payload) => payload.event_id === event.id) && payloads;
  });
}

/** The action runs after the response, so one more press marks the end of the log. */
async function listProcessedEventIds() {
  const payloads = await waitForAction(await fixture.pressAndWaitForResult());
  return payloads.slice(0, -1).map((payload) => payload.event_id);
}

async function resendAndWaitForResult(event) {
  await fixture.relay.resendEvents({ eventIds: [event.id] });
  return waitUntil(async () =>
    (await fixture.listEvents()).find(
      ({ id, attempts, status }) => id === event.id && attempts === 2 && status !== 'sending',
    ),
  );
}

describe('with BUTTON_RELAY_TOKEN set', () => {
  beforeEach(() => startFlow({ token }));

  test('a press runs the action with the request body', async () => {
    await bindWithRecipe({ token });

    const event = await fixture.pressAndWaitForResult();

    expect(await waitForAction(event)).toMatchObject([{ event: 'single', button_name: 'Van' }]);
  });

  test('a wrong token gets 401 and does not run the action', async () => {
    await bindWithRecipe({ token: 'other-token' });

    const event = await fixture.pressAndWaitForResult();

    expect(event).toMatchObject({ status: 'failed', httpStatus: 401 });
    await bindWithRecipe({ token });
    expect(await listProcessedEventIds()).toEqual([]);
  });

  test('a repeat after a later press gets 200 and does not run the action', async () => {
    await bindWithRecipe({ token });
    const firstEvent = await fixture.pressAndWaitForResult();
    const secondEvent = await fixture.pressAndWaitForResult();

    const repeatedEvent = await resendAndWaitForResult(firstEvent);

    expect(repeatedEvent.httpStatus).toBe(200);
    expect(await listProcessedEventIds()).toEqual([firstEvent.id, secondEvent.id]);
  });
});

test('without BUTTON_RELAY_TOKEN, a request without a token gets 401', async () => {
  await startFlow();
  await fixture.bindButton(fixture.createCode(`${nodeRed.origin}/button`));

  const event = await fixture.pressAndWaitForResult();

  expect(event).toMatchObject({ status: 'failed', httpStatus: 401 });
});

test('with a persistent contextStorage, a repeat after a restart does not run the action', async () => {
  const settings = { contextStorage: { default: { module: 'localfilesystem' } } };
  await startFlow({ token, settings });
  await bindWithRecipe({ token });
  const event = await fixture.pressAndWaitForResult();
  await waitForAction(event);
  await nodeRed.stopServer();
  await startFlow({ token, settings });

  await resendAndWaitForResult(event);

  expect(await listProcessedEventIds()).toEqual([event.id]);
});

test('with httpNodeAuth, a Basic token delivers the event', async () => {
  const basicToken = `Basic ${btoa('van:example-password')}`;
  const pass = createHash('md5').update('example-password').digest('hex');
  await startFlow({ token: basicToken, settings: { httpNodeAuth: { user: 'van', pass } } });
  await bindWithRecipe({ token: basicToken, options: '--token-header-name Authorization' });

  const event = await fixture.pressAndWaitForResult();

  expect(event).toMatchObject({ status: 'delivered', httpStatus: 200 });
});
