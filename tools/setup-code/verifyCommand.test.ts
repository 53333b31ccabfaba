import { getCanonicalJson } from '../../src/setup-code';
import { CommandFixture } from '../../test/support/CommandFixture';
import { createSetupCodeText, defaultSetupCodeFields } from '../../test/support/setupCodes';

const fixture = new CommandFixture();
beforeEach(() => fixture.setUp());
afterEach(() => fixture.tearDown());

function runVerify(text, extraArguments = []) {
  fixture.writeFile('code.json', text);
  return fixture.runCommand(['verify', 'code.json', ...extraArguments]);
}

test('an accepted code is summarized', () => {
  expect(runVerify(createSetupCodeText({ ev: ['hold'], ttl_seconds: 30 }))).toMatchObject({
    status: 0,
    stdout: `Accepted

Provider  "fleet.example"
Version   1
Host      hooks.fleet.example
Button    any
Events    hold
Token     sent in Authorization: Bearer
Expiry    30 s
`,
  });
});

test('a rejection prints its reason, with exit status 1', () => {
  expect(runVerify(createSetupCodeText({ url: 'http://a.example/' }))).toMatchObject({
    status: 1,
    stdout: 'Rejected (invalid_url): url must start with https://\n',
  });
});

test('a wrong signature shows the canonical JSON, also after a byte order mark', () => {
  const { stdout } = runVerify(`\ufeff${createSetupCodeText({}, 'other-key')}`);

  expect(stdout).toContain(getCanonicalJson(defaultSetupCodeFields));
});

test('the canonical JSON holds no header value', () => {
  const { stdout } = runVerify(createSetupCodeText({ headers: { 'X-Key': 'a' } }, 'other-key'));

  expect(stdout).toContain('"headers":{"X-Key":"[redacted]"}');
});

test('a code inside a greeting is accepted', () => {
  expect(runVerify(`Hello,\n${createSetupCodeText()}\nRegards`).status).toBe(0);
});

test('--json prints only the verification result', () => {
  expect(runVerify(createSetupCodeText(), ['--json'])).toMatchObject({
    status: 0,
    stdout: '{"verdict": "accepted"}\n',
  });
});

test('--previous checks the code as a rebind', () => {
  fixture.writeFile('old.json', createSetupCodeText());

  expect(runVerify(createSetupCodeText(), ['--previous', 'old.json', '--json'])).toMatchObject({
    status: 1,
    stdout: '{"verdict": "stale_version"}\n',
  });
});

test('--previous checks the code against the exchanged key, if one is set', () => {
  const env = { SETUP_CODE_EXCHANGED_KEY: 'exchanged-key-0123456789' };
  fixture.writeFile('old.json', createSetupCodeText());
  fixture.writeFile('new.json', createSetupCodeText({ ver: 2 }, env.SETUP_CODE_EXCHANGED_KEY));

  const result = fixture.runCommand(['verify', 'new.json', '--previous', 'old.json'], { env });

  expect(result.status).toBe(0);
});

test('a bad --previous file is an error, not a rejection', () => {
  fixture.writeFile('old.json', 'text');

  expect(runVerify(createSetupCodeText(), ['--previous', 'old.json'])).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('error: old.json is not a setup code'),
  });
});
