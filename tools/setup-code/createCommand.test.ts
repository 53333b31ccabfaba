import { verifySetupCode } from '../../src/setup-code';
import { CommandFixture } from '../../test/support/CommandFixture';
import { createSetupCodeText, defaultSetupCodeFields } from '../../test/support/setupCodes';

const url = 'https://hooks.fleet.example/secret-path';

const fixture = new CommandFixture();
beforeEach(() => fixture.setUp());
afterEach(() => fixture.tearDown());

function runCreate(extraArguments = [], options) {
  return fixture.runCommand(
    ['create', '--url', url, '--json', 'van.json', ...extraArguments],
    options,
  );
}

test('a URL alone gives a code that the app accepts', () => {
  runCreate();

  expect(verifySetupCode(fixture.readFile('van.json'), new Date(), null).isAccepted).toBe(true);
});

test('the options set every field', () => {
  runCreate([
    ...['--provider-id', 'fleet', '--serial', 'BG12-A34567', '--signing-key', 'key'],
    ...['--binding-version', '7', '--issued-at', '1000', '--events', 'Single, hold'],
    ...['--token', '0012', '--token-header-name', 'X-Key'],
    ...['--header', 'X-Depot: 4', '--header', 'X-Link:https://a.example'],
    ...['--body-template', '{"text":"{{event}}"}', '--ttl-seconds', '30'],
    ...['--accept-redirect', '--send-single-on-release', '--button-name', 'Van 1'],
    ...['--send-test-on-confirm', '--retry-until-expiry', '--preconnect-path', '/health'],
  ]);

  expect(fixture.readJson('van.json')).toEqual({
    v: 1,
    pid: 'fleet',
    url,
    tok: '0012',
    k: 'key',
    ev: ['single', 'hold'],
    bind: 'BG12-A34567',
    ver: 7,
    iat: 1000,
    token_header_name: 'X-Key',
    headers: { 'X-Depot': '4', 'X-Link': 'https://a.example' },
    body_template: { text: '{{event}}' },
    accept_redirect: true,
    ttl_seconds: 30,
    send_single_on_release: true,
    button_name: 'Van 1',
    send_test_on_confirm: true,
    retry_until_expiry: true,
    preconnect_path: '/health',
    sig: expect.any(String),
  });
});

test('--accept-redirect-host sets accept_redirect to the host', () => {
  runCreate(['--accept-redirect-host', 'done.example']);

  expect(fixture.readJson('van.json').accept_redirect).toBe('done.example');
});

test.each([
  ['a valid header', ['--header', 'X-Key: secret-1']],
  ['a header without a colon', ['--header', 'X-Key=secret-1']],
  ['a repeated header', ['--header', 'X-Key: secret-1', '--header', 'X-Key: secret-2']],
  ['a misspelled option', ['--headers=X-Key: secret-1']],
  ['an unquoted header', ['--header', 'X-Key:', 'secret-1']],
])('the value of %s is not printed', (_, extraArguments) => {
  const { stdout, stderr } = runCreate(extraArguments);

  expect(stdout + stderr).not.toContain('secret-');
});

test('--svg writes a symbol on a white background, so that it scans on a dark page', () => {
  runCreate(['--svg', 'van.svg']);

  expect(fixture.readFile('van.svg')).toMatch(/^<svg .*fill="white".*<path .*fill="black"/);
});

test('the token can come from the environment', () => {
  runCreate([], { env: { SETUP_CODE_TOKEN: 'from-environment' } });

  expect(fixture.readJson('van.json').tok).toBe('from-environment');
});

test('a token from standard input loses its line end', () => {
  runCreate(['--token-stdin'], { input: 'from-input\r\n' });

  expect(fixture.readJson('van.json').tok).toBe('from-input');
});

test('invisible characters around a value are trimmed', () => {
  runCreate(['--token', '\u200babc\u200e', '--serial', '\u202aBG12-A34567\u202c']);

  expect(fixture.readJson('van.json')).toMatchObject({ tok: 'abc', bind: 'BG12-A34567' });
});

test('--previous rotates the token in one step', () => {
  fixture.writeFile('old.json', createSetupCodeText());

  fixture.runCommand(['create', '--previous', 'old.json', '--token', 'new', '--json', 'new.json']);

  expect(fixture.readJson('new.json')).toMatchObject({ pid: 'fleet.example', tok: 'new', ver: 2 });
});

test('the printed text holds no URL path, token or key', () => {
  const { stdout, stderr } = runCreate(['--token', 'secret-token', '--signing-key', 'secret-key']);

  expect(stdout).toContain('hooks.fleet.example');
  expect(stdout + stderr).not.toContain('secret-');
});

test('an n8n test URL gets a warning', () => {
  expect(runCreate(['--url', 'https://n8n.example/webhook-test/a'])).toMatchObject({
    status: 0,
    stderr: expect.stringContaining('warning: an n8n /webhook-test/ URL works only briefly'),
  });
});

test('a button name that --pdf cannot print gets a warning', () => {
  const { stderr } = runCreate(['--pdf', 'van.pdf', '--button-name', 'شاحنة']);

  expect(stderr).toContain('warning: the button name is left off the card');
});

describe('--rotate-key', () => {
  let output;
  beforeEach(() => {
    fixture.writeFile('old.json', createSetupCodeText());
    output = runCreate(['--previous', 'old.json', '--rotate-key']).stdout;
  });

  test('prints that the code needs the previous key', () => {
    expect(output).toContain('works only on a phone that has the previous key');
  });

  test('prints a command whose code an unbound button accepts', () => {
    const [, command] = /run "(.+)"/.exec(output);

    fixture.runCommandOrThrow([...command.split(' '), '--json', 'new.json']);

    expect(verifySetupCode(fixture.readFile('new.json'), new Date(), null).isAccepted).toBe(true);
  });
});

describe('with an exchanged key', () => {
  const signingKey = 'secret-exchanged-key-0123';
  const env = { SETUP_CODE_EXCHANGED_KEY: signingKey };
  const validArguments = ['--previous', 'old.json', '--token', 'new-token'];
  beforeEach(() => fixture.writeFile('old.json', createSetupCodeText()));

  test('the code is accepted by a button that holds that key', () => {
    runCreate(validArguments, { env });

    const binding = { providerId: 'fleet.example', bindingVersion: 1, signingKey };
    expect(verifySetupCode(fixture.readFile('van.json'), new Date(), binding).isAccepted).toBe(
      true,
    );
  });

  test('k is neither that key nor the previous k', () => {
    runCreate(validArguments, { env });

    expect([signingKey, defaultSetupCodeFields.k]).not.toContain(fixture.readJson('van.json').k);
  });

  test.each([
    [['--token', 'new-token'], '--previous <file> is required'],
    [['--previous', 'old.json'], 'a new token is required'],
    [['--previous', 'old.json', '--token', defaultSetupCodeFields.tok], 'a new token is required'],
    [[...validArguments, '--signing-key', 'key'], 'k is generated'],
  ])('%j is an error', (extraArguments, expectedMessage) => {
    expect(runCreate(extraArguments, { env })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });

  test('an empty key is an error', () => {
    const { stderr } = runCreate(validArguments, { env: { SETUP_CODE_EXCHANGED_KEY: '' } });

    expect(stderr).toContain('error: SETUP_CODE_EXCHANGED_KEY must have 16 to 4096');
  });
});

test('without --url or --previous, the error names both', () => {
  expect(fixture.runCommand(['create'])).toMatchObject({
    status: 1,
    stderr: 'error: pass --url <url> or --previous <file>\n',
  });
});

test.each([
  [['--token', ''], 'the token is empty'],
  [['--token-stdin'], 'the token is empty'],
  [['--rotate-key'], '--rotate-key and --omit need --previous'],
  [['--ttl-seconds', '30s'], 'Expected a non-negative integer'],
  [['--header', 'X-Depot: '], '--header has no value for X-Depot'],
  [['--header', 'X-Depot=4'], '--header must have the form "Name: value"'],
  [['--header', 'X-Depot: 4', '--header', 'X-Depot: 5'], '--header sets X-Depot twice'],
  [['--accept-redirect', '--accept-redirect-host', 'a.example'], 'cannot be used with'],
  [['--body-template', '{text}'], "option '--body-template <json>' argument '{text}' is invalid"],
])('%j is an error that writes nothing', (extraArguments, expectedMessage) => {
  const result = runCreate(extraArguments);

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
  expect(fixture.listFiles()).toEqual([]);
});

test.each([
  ['--json', '--accept-redirect'],
  ['--token', '--ttl-seconds=30'],
])('%s does not take the option %s as its value', (flag, nextFlag) => {
  const result = fixture.runCommand(['create', '--url', url, flag, nextFlag]);

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(`^error: option '${flag} <\\w+>' argument missing`),
  });
});
