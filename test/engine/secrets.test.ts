import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { buttonId, token } from '../contract/RelayFixture';
import { EngineFixture } from './EngineFixture';

const secrets = {
  token,
  signingKey: 'secret-signing-key',
  path: 'secret-path-segment',
  query: 'secret-query-value',
  header: 'secret-header-value',
};

const engine = new EngineFixture();
const messages: string[] = [];
let statusCode: number;

// Like a debugging proxy, this server repeats the request in its response.
const echoServer = createServer((request, response) => {
  response.writeHead(statusCode, { Location: `https://localhost${request.url}` });
  response.end(JSON.stringify({ url: request.url, headers: request.headers }));
});

/** Causes every kind of result, and calls every method that returns text. */
async function triggerEveryResult() {
  for (statusCode of [200, 302, 401, 500]) {
    await engine.pressAndWaitForResult();
    await engine.relay.sendTestEvent(buttonId, 'single');
  }
  echoServer.close().closeAllConnections();
  await engine.pressAndWaitForResult();
  await engine.relay.sendTestEvent(buttonId, 'single');
  await engine.relay.setSecret('b1.url', `not a url/${secrets.path}`);
  await engine.relay.sendTestEvent(buttonId, 'single');
  await engine.createQueuedEvent();
  await engine.relay.advanceClock(86_400);

  engine.harness.channel.sendMessage(`{"token": "${token}"`);
  await Promise.allSettled([engine.relay.listEvents({ limit: token as never })]);
  for (const event of await engine.listEvents()) await engine.relay.getEvent(event.id);
  await engine.relay.getConfiguration();
  await engine.relay.getDeviceState();
}

function findSecrets(text: string) {
  return Object.values(secrets).filter((secret) => text.includes(secret));
}

beforeAll(async () => {
  await engine.setUp({ manualClock: true });
  engine.harness.channel.subscribeToMessages((message) => messages.push(message));
  await engine.setUpButton({ headersRef: 'b1.headers' });
  await engine.relay.setSecret('b1.headers', JSON.stringify({ 'X-Gateway': secrets.header }));
  await once(echoServer.listen(0, '127.0.0.1'), 'listening');
  const origin = `https://127.0.0.1:${(echoServer.address() as AddressInfo).port}`;
  await engine.relay.setSecret('b1.url', `${origin}/${secrets.path}?key=${secrets.query}`);
  await engine.relay.setSecret('b1.key', secrets.signingKey);
  await triggerEveryResult();
});

afterAll(() => engine.tearDown());

test("the database's files hold no secret", () => {
  const directory = path.dirname(engine.databasePath);
  const contents = readdirSync(directory)
    .map((fileName) => readFileSync(path.join(directory, fileName), 'latin1'))
    .join();

  expect(contents).toContain('b1.token');
  expect(findSecrets(contents)).toEqual([]);
});

test('the messages to the app hold no secret', () => {
  expect(messages.join()).toContain('responsePreview');
  expect(findSecrets(messages.join())).toEqual([]);
});

test('the notifications hold no secret', async () => {
  const notifications = await engine.relay.listNotifications();

  expect(notifications).not.toEqual([]);
  expect(findSecrets(JSON.stringify(notifications))).toEqual([]);
});

test('the engine writes no log line', () => {
  expect(engine.harness.getStandardError()).toBe('');
});
