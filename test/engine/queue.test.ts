import { waitUntil } from '../support/waitUntil';
import { EngineFixture } from './EngineFixture';

const engine = new EngineFixture();

/** Resolves to the ids of the queued events, in press order. */
async function pressOffline(pressCount: number) {
  await engine.relay.setNetworkAvailable(false);
  for (let index = 0; index < pressCount; index++) await engine.pressButton();
  return (await engine.listEvents()).map((event) => event.id).reverse();
}

async function waitForReceivedIds(requestCount: number) {
  await waitUntil(() => engine.endpoint.requests.length >= requestCount);
  return engine.endpoint.requests.map((request) => request.headers['idempotency-key']);
}

// The clock never moves, so nothing below waits for a timer.
beforeEach(async () => {
  await engine.setUp({ manualClock: true });
  await engine.setUpButton();
});

afterEach(() => engine.tearDown());

test('50 offline presses arrive in press order when the network returns', async () => {
  const eventIds = await pressOffline(50);

  await engine.relay.setNetworkAvailable(true);

  expect(await waitForReceivedIds(50)).toEqual(eventIds);
});

test('a launch drains the queue without a press or a message', async () => {
  const eventIds = await pressOffline(5);

  await engine.relaunchEngine({ manualClock: true });

  expect(await waitForReceivedIds(5)).toEqual(eventIds);
});

test('a launch repeats the request that a kill interrupted', async () => {
  engine.endpoint.delayMs = 10_000;
  await engine.pressButton();
  const [eventId] = await waitForReceivedIds(1);

  await engine.relaunchEngine({ manualClock: true });

  expect(await waitForReceivedIds(2)).toEqual([eventId, eventId]);
});

test('a relaunch on the system clock does not move the expiry', async () => {
  await engine.relay.setConfiguration(engine.createConfiguration({ ttlSeconds: 60 }));
  const eventIds = await pressOffline(1);

  await engine.relaunchEngine();

  expect(await waitForReceivedIds(1)).toEqual(eventIds);
});

test('a delivered event keeps its request after a rebind to another host', async () => {
  const event = await engine.createFinishedEvent();
  const binding = { bindingVersion: 2, host: 'new.example' };

  await engine.relay.setConfiguration(engine.createConfiguration(binding));

  expect((await engine.relay.getEvent(event.id))?.request).toMatchObject({
    host: new URL(engine.endpoint.getUrl()).host,
    body: engine.endpoint.requests[0].body,
  });
});
