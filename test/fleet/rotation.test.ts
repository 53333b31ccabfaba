import { setTimeout } from 'node:timers/promises';
import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { van } from '../app/AppDriver';
import { EngineFixture } from '../engine/EngineFixture';
import { waitUntil } from '../support/waitUntil';
import { Receiver } from './Receiver';
import { setUpFromCard } from './setUpFromCard';
import { startLossyProxy } from './startLossyProxy';

const rotationCount = Number(process.env.ROTATION_COUNT ?? 60);
const sampleParameters = { seed: 1, numRuns: rotationCount, unbiased: true };
// Every reply then holds a new token and key, so each delivered press is a rotation.
const receiverEnvironment = { MAX_TOKEN_AGE_DAYS: 0 };
const { buttonId } = van;

const createFlagArbitrary = (percentage) => fc.nat(99).map((number) => number < percentage);
const networkFault = fc.record({
  requestDelayMs: fc.oneof({ weight: 3, arbitrary: fc.nat(10) }, fc.nat(300)),
  isResponseLost: createFlagArbitrary(10),
});
const round = fc.record({
  testCount: fc.nat(2),
  isEngineKilled: createFlagArbitrary(30),
  isReceiverKilled: createFlagArbitrary(5),
  killDelayMs: fc.nat(60),
});

const receiver = new Receiver();
const phone = new EngineFixture();
let proxy;
let receivedPresses;
let pressEvents;

const sendTest = () => phone.relay.sendTestEvent(buttonId, 'single');

/** Presses once, during tests and kills, and resolves to the event when it has finished. */
async function runRound({ testCount, isEngineKilled, isReceiverKilled, killDelayMs }) {
  await phone.relay.simulatePress({ buttonId, type: 'single' });
  const [{ id }] = await phone.relay.listEvents({ limit: 1 });
  const tests = Array.from({ length: testCount }, sendTest);
  await setTimeout(killDelayMs);
  await Promise.all([
    isReceiverKilled && receiver.restartServer(receiverEnvironment),
    isEngineKilled ? phone.relaunchEngine(receiver.launchOptions) : Promise.all(tests),
  ]);
  return waitUntil(async () => {
    const { event } = await phone.relay.getEvent(id);
    // A delivered test ends the retry delay.
    if (event.status === 'queued') await sendTest();
    return ['delivered', 'failed'].includes(event.status) && event;
  });
}

beforeAll(
  async () => {
    await receiver.setUp();
    proxy = await startLossyProxy(receiver, fc.sample(networkFault, sampleParameters));
    const cardText = receiver.createCards(proxy.url);
    await receiver.restartServer(receiverEnvironment);
    await phone.setUp(receiver.launchOptions);
    await setUpFromCard(phone, cardText);
    await screen.unmount();

    pressEvents = [];
    for (const options of fc.sample(round, sampleParameters)) {
      pressEvents.push(await runRound(options));
    }
    receivedPresses = receiver.readLog('events.log').filter(({ event }) => event === 'single');
  },
  60_000 + rotationCount * 2000,
);

afterAll(async () => {
  await phone.tearDown();
  await proxy.stopServer();
  await receiver.tearDown();
});

describe(`after ${rotationCount} rotations with lost responses, concurrent tests and kills`, () => {
  test('the receiver has seen a new token for each', () => {
    const tokenHashes = new Set(receiver.readLog('secrets.log').map(({ tokenHash }) => tokenHash));

    expect(proxy.counts.lostResponses).toBeGreaterThan(0);
    expect(tokenHashes.size).toBeGreaterThan(rotationCount);
  });

  test('no press has failed', () => {
    expect(pressEvents.filter(({ status }) => status !== 'delivered')).toEqual([]);
  });

  test('the receiver has recorded each press once, in order', () => {
    expect(receivedPresses.map((press) => press.event_id)).toEqual(pressEvents.map(({ id }) => id));
  });

  test('the phone is not locked out', async () => {
    const httpStatus = await waitUntil(async () => (await sendTest()).event.httpStatus);

    expect(httpStatus).toBe(200);
  });

  test("the receiver has stored the phone's signing key", async () => {
    const [{ binding }] = (await phone.relay.getConfiguration()).buttons;
    const signingKey = (await phone.relay.listSecrets())[binding.signingKeyRef];
    const button = receiver.readLog('secrets.log').at(-1);

    expect([button, ...button.pendingPairs].map((pair) => pair.signingKey)).toContain(signingKey);
  });
});
