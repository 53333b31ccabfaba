import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as fc from 'fast-check';
import { readCodeBlocks } from '../docs/markdown';
import { harnessPath } from '../support/harness';

let dataDirectory: string;

const createRequest = (method: string, params: unknown) =>
  JSON.stringify({ jsonrpc: '2.0', id: 0, method, params });

/** Runs the harness offline on `lines`, and returns its responses to them. */
function runHarness(lines: string[]) {
  const input = [createRequest('setNetworkAvailable', { isAvailable: false }), ...lines].join('\n');
  const { stdout } = spawnSync(harnessPath, ['--data-directory', dataDirectory, '--manual-clock'], {
    input,
    encoding: 'utf8',
  });
  const messages = stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  return messages.filter((message) => 'id' in message).slice(1);
}

beforeEach(() => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'button-relay-'));
});

afterEach(() => rmSync(dataDirectory, { recursive: true }));

test('the messages in docs/development.md record a press', () => {
  const [messages] = readCodeBlocks('development.md', 'json');

  const responses = runHarness(messages.trimEnd().split('\n'));

  expect(responses.at(-1).result.events).toMatchObject([{ type: 'single', status: 'queued' }]);
});

test('any line that is not a request gets a JSON-RPC error', () => {
  const line = fc.oneof(fc.json(), fc.string({ minLength: 1 }), fc.constant('['.repeat(100_000)));
  const lines = fc.sample(line, { seed: 1, numRuns: 300 });

  const errorCodes = runHarness(lines).map((response) => response.error.code);

  expect(errorCodes).toHaveLength(lines.length);
  expect(new Set(errorCodes)).toEqual(new Set([-32700, -32600]));
});

test('a request with any params gets a response', () => {
  const method = fc.constantFrom(
    ...['setConfiguration', 'forgetButton', 'listEvents', 'getEvent', 'sendTestEvent'],
    ...['resendEvents', 'addButton', 'updateButton', 'simulatePress', 'advanceClock'],
  );
  const number = fc.oneof(fc.double(), fc.maxSafeInteger(), fc.jsonValue());
  const plausibleParams = fc.record({
    buttonId: fc.constant('A'),
    serial: fc.string(),
    type: fc.constantFrom('single', 'test'),
    eventIds: fc.array(fc.string()),
    limit: number,
    batteryVoltage: number,
    ageSeconds: number,
    seconds: number,
  });
  const request = fc.tuple(method, fc.oneof(plausibleParams, fc.jsonValue()));
  const requests = fc.sample(request, { seed: 1, numRuns: 1000 });

  const responses = runHarness(requests.map(([name, params]) => createRequest(name, params)));

  expect(responses).toHaveLength(requests.length);
});

test('an unknown flag prints the usage', () => {
  const result = spawnSync(harnessPath, ['--data-directory', dataDirectory, '--verbose']);

  expect(result.stderr.toString()).toMatch(/^Usage: relay-harness/);
});
