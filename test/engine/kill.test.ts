import { setImmediate } from 'node:timers/promises';
import * as fc from 'fast-check';
import { buttonId } from '../contract/RelayFixture';
import { waitUntil } from '../support/waitUntil';
import { EngineFixture } from './EngineFixture';

const killCount = Number(process.env.KILL_COUNT ?? 40);
const pressCount = killCount * 10;
const seed = 1;

const engine = new EngineFixture();
const acknowledgedIndices: number[] = [];
let requests: { pressIndex: number; eventId: unknown; body: string }[];

/** Maps the index of each press that a kill follows to the delay between the two. */
function generateKillDelays() {
  const indices = fc.uniqueArray(fc.nat(pressCount - 1), {
    minLength: killCount,
    maxLength: killCount,
  });
  // A short delay lands inside the press's commit or request; a long one, after a relaunch,
  // inside the recovery.
  const delayMicroseconds = fc.oneof(fc.nat(1000), fc.nat(5000), fc.nat(50_000));
  const [killIndices = []] = fc.sample(indices, { seed, numRuns: 1, unbiased: true });
  const delays = fc.sample(delayMicroseconds, { seed, numRuns: killCount, unbiased: true });
  return new Map(killIndices.map((pressIndex, index) => [pressIndex, delays[index]! / 1000]));
}

/** Unlike `setTimeout`, this resolves fractions of a millisecond. */
async function waitMilliseconds(delayMs: number) {
  const deadline = performance.now() + delayMs;
  while (performance.now() < deadline) await setImmediate();
}

async function pressAndKill() {
  const killDelays = generateKillDelays();
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex++) {
    engine.endpoint.delayMs = pressIndex % 3;
    const acknowledgement = engine.relay
      .simulatePress({ buttonId, type: 'single', buttonNumber: pressIndex })
      .then(() => acknowledgedIndices.push(pressIndex));
    const killDelayMs = killDelays.get(pressIndex);
    if (killDelayMs === undefined) {
      await acknowledgement;
    } else {
      await waitMilliseconds(killDelayMs);
      await engine.relaunchEngine();
    }
  }
}

beforeAll(
  async () => {
    await engine.setUp();
    await engine.setUpButton();
    // A Flic Duo's request has `button_number`, which carries the index of the press here.
    await engine.relay.addButton({ buttonId, serial: 'DA12-A34567' });

    await pressAndKill();
    await waitUntil(async () => (await engine.getButtonState())?.pendingCount === 0, 60_000);

    requests = engine.endpoint.requests.map(({ headers, body }) => ({
      pressIndex: JSON.parse(body).button_number,
      eventId: headers['idempotency-key'],
      body,
    }));
  },
  60_000 + killCount * 1000,
);

afterAll(() => engine.tearDown());

describe(`after ${pressCount} presses and ${killCount} SIGKILLs`, () => {
  test('every acknowledged press has reached the endpoint', () => {
    const receivedIndices = new Set(requests.map((request) => request.pressIndex));

    expect(acknowledgedIndices.length).toBeGreaterThanOrEqual(pressCount - killCount);
    expect(acknowledgedIndices.filter((index) => !receivedIndices.has(index))).toEqual([]);
  });

  test('the requests have arrived in press order', () => {
    const receivedIndices = requests.map((request) => request.pressIndex);

    expect(receivedIndices).toEqual([...receivedIndices].sort((left, right) => left - right));
  });

  test('every repeated request has the same id and body', () => {
    const receivedPressCount = new Set(requests.map((request) => request.pressIndex)).size;
    const distinctRequestCount = new Set(requests.map((request) => JSON.stringify(request))).size;

    expect(requests.length).toBeGreaterThan(receivedPressCount);
    expect(distinctRequestCount).toBe(receivedPressCount);
  });

  test('no event has failed', async () => {
    expect(await engine.relay.listEvents({ limit: 1, failuresOnly: true })).toEqual([]);
  });
});
