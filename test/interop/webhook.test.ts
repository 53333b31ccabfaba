import { serial } from '../contract/RelayFixture';
import { findFreePort } from '../support/findFreePort';
import { InteropFixture } from './InteropFixture';
import { startServer } from './programs';

const token = 'a+b/c=="0012"';
const bodyFieldNames = [
  'event',
  'button_serial',
  'button_name',
  'occurred_at',
  'event_id',
  'battery',
];

/** A hook that requires one header, and writes the parsed fields to `received.txt`. */
function createHook(id, headerName, headerValue) {
  return {
    id,
    'http-methods': ['POST'],
    'trigger-rule': {
      match: {
        type: 'value',
        value: headerValue,
        parameter: { source: 'header', name: headerName },
      },
    },
    'trigger-rule-mismatch-http-response-code': 403,
    'execute-command': '/bin/sh',
    'pass-arguments-to-command': [
      ...['-c', 'printf "%s\\n" "$@" > received.txt', 'sh'].map((name) => ({
        source: 'string',
        name,
      })),
      ...bodyFieldNames.map((name) => ({ source: 'payload', name })),
      { source: 'header', name: 'Idempotency-Key' },
    ],
    // This delays the response until the command has finished.
    'include-command-output-in-response': true,
  };
}

const fixture = new InteropFixture();
let webhook;

beforeEach(async () => {
  await fixture.setUpWithTls();
  const hooks = [
    createHook('bearer', 'Authorization', `Bearer ${token}`),
    createHook('api-key', 'X-Make-Apikey', token),
  ];
  fixture.command.writeFile('hooks.json', JSON.stringify(hooks));
  const port = await findFreePort();
  const webhookArguments = [
    ...['-hooks', 'hooks.json', '-ip', '127.0.0.1', '-port', String(port)],
    ...['-secure', '-cert', 'trusted.crt', '-key', 'trusted.key'],
  ];
  webhook = await startServer('webhook', webhookArguments, {
    directory: fixture.command.directory,
    port,
  });
});
afterEach(() => fixture.tearDown());
afterEach(() => webhook.stopServer());

test('an authorized hook receives every body field and the Idempotency-Key', async () => {
  const codeText = fixture.createCode(`${webhook.origin}/hooks/bearer`, ['--token', token]);
  await fixture.bindButton(codeText, 'Tür 🚚');

  const event = await fixture.pressAndWaitForResult();

  expect(fixture.command.readFile('received.txt').trim().split('\n')).toEqual([
    ...['single', serial, 'Tür 🚚', event.occurredAt, event.id, '100'],
    event.id,
  ]);
});

test('a hook that refuses the token fails the event after one attempt', async () => {
  await fixture.bindButton(
    fixture.createCode(`${webhook.origin}/hooks/bearer`, ['--token', 'other']),
  );

  const event = await fixture.pressAndWaitForResult();

  expect(event).toMatchObject({ status: 'failed', httpStatus: 403, attempts: 1 });
});

test('the Make preset sends the token verbatim in x-make-apikey', async () => {
  const url = `${webhook.origin}/hooks/api-key`;
  await fixture.bindButton(fixture.createCode(url, ['--preset', 'make', '--token', token]));

  const event = await fixture.pressAndWaitForResult();

  expect(event).toMatchObject({ status: 'delivered', httpStatus: 200 });
});
