import { findFreePort } from '../support/findFreePort';
import { InteropFixture } from './InteropFixture';
import { startServer } from './programs';

const accessToken = 'tk_example0123456789example01234';
// ntfy requires a bcrypt hash for each user. No test uses the password.
const passwordHash = '$2a$10$uHB7fxv0KuVwM8Wr0cVZ4.RXesnsBBwU.BqQI.GF2TFVaPCyvskmG';
const authenticationArguments = [
  ...['--auth-file', 'users.db', '--auth-default-access', 'read-only'],
  ...['--auth-users', `van:${passwordHash}:user`, '--auth-access', 'van:TOPIC:write-only'],
  ...['--auth-tokens', `van:${accessToken}`],
];

const fixture = new InteropFixture();
let ntfy;
let subscriberPort;

async function setUpNtfy(extraArguments = []) {
  await fixture.setUpWithTls();
  const port = await findFreePort();
  subscriberPort = await findFreePort();
  const ntfyArguments = [
    ...[
      'serve',
      '--listen-https',
      `127.0.0.1:${port}`,
      '--listen-http',
      `127.0.0.1:${subscriberPort}`,
    ],
    ...['--cert-file', 'trusted.crt', '--key-file', 'trusted.key', ...extraArguments],
  ];
  ntfy = await startServer('ntfy', ntfyArguments, { directory: fixture.command.directory, port });
}

afterEach(() => fixture.tearDown());
afterEach(() => ntfy.stopServer());

function createRecipeCode(options) {
  return fixture.createRecipeCode('ntfy', { origin: ntfy.origin, options });
}

async function listMessages() {
  const response = await fetch(`http://127.0.0.1:${subscriberPort}/TOPIC/json?poll=1`);
  const lines = (await response.text()).split('\n').filter(Boolean);
  return lines.map((line) => JSON.parse(line));
}

describe('without authentication', () => {
  beforeEach(() => setUpNtfy());

  test.each(['Van', '"}, {{.event_id}} 🚚'])(
    'the documented recipe publishes a message titled %s',
    async (buttonName) => {
      await fixture.bindButton(createRecipeCode(), buttonName);

      await fixture.pressAndWaitForResult();

      expect(await listMessages()).toMatchObject([{ title: buttonName, message: 'single' }]);
    },
  );

  test('an extra header sets the priority', async () => {
    await fixture.bindButton(createRecipeCode("--header 'X-Priority: 5'"));

    await fixture.pressAndWaitForResult();

    expect(await listMessages()).toMatchObject([{ priority: 5 }]);
  });
});

describe('with authentication', () => {
  beforeEach(() => setUpNtfy(authenticationArguments));

  test('the access token publishes a message', async () => {
    await fixture.bindButton(createRecipeCode(`--token ${accessToken}`));

    await fixture.pressAndWaitForResult();

    expect(await listMessages()).toMatchObject([{ title: 'Van', message: 'single' }]);
  });

  test.each([
    ['a wrong token', 401, '--token other'],
    ['no token', 403, ''],
  ])('%s fails the event with %i', async (_, httpStatus, options) => {
    await fixture.bindButton(createRecipeCode(options));

    const event = await fixture.pressAndWaitForResult();

    expect(event).toMatchObject({ status: 'failed', httpStatus });
  });
});
