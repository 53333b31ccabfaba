import { parseSetupCode, verifySetupCode } from '../../src/setup-code';
import { createSetupCodeText, issueTime } from '../../test/support/setupCodes';
import { issueCode } from './issueCode';
import { createPreviousCode } from './previousCode';

const url = 'https://hooks.fleet.example/button';
const slackUrl = 'https://hooks.slack.com/services/T0/B0/example';
const appsScriptUrl = 'https://script.google.com/macros/s/example/exec';

function issueFields(options, previousFields) {
  const text = JSON.stringify(previousFields);
  const previousCode =
    text && createPreviousCode({ text, setupCode: parseSetupCode(text, issueTime).setupCode });
  return JSON.parse(issueCode(options, issueTime, previousCode).text);
}

describe('a new code', () => {
  test('needs only a URL', () => {
    expect(issueFields({ url })).toEqual({
      v: 1,
      pid: 'hooks.fleet.example',
      url,
      k: expect.any(String),
      ev: ['single', 'double', 'hold'],
      bind: 'any',
      ver: 1,
      iat: issueTime.getTime() / 1000,
      sig: expect.any(String),
    });
  });

  test('has a key of 256 bits', () => {
    expect(Buffer.from(issueFields({ url }).k, 'base64url')).toHaveLength(32);
  });

  test('escapes non-ASCII text', () => {
    const { text } = issueCode({ url, providerId: 'Müller 🚚' }, issueTime);

    expect(text).toContain('"pid":"M\\u00fcller \\ud83d\\ude9a"');
  });

  test('turns double off for sendSingleOnRelease', () => {
    expect(issueFields({ url, sendSingleOnRelease: true }).ev).toEqual(['single', 'hold']);
  });

  test.each([
    [{ url: 'http://a.example/' }, 'see docs/webhook.md#https-for-a-home-server'],
    [{ url: 'a.example/hook' }, /^url is not an absolute URL$/],
    [{ url: 'https://a.example/hook (old)' }, 'url holds whitespace'],
    [{ token: 'Bearer abc' }, 'the token starts with "Bearer "'],
    [{ token: 'Authorization: Bearer abc' }, 'the token starts with the header name'],
    [{ url: `${url}/a\u200bb` }, 'an invisible character'],
    [{ url: `${url}/{{event}}` }, 'url holds a placeholder'],
    [{ url: `${url}?name={{ button_name }}` }, 'url holds a placeholder'],
    [{ url: `${url}/{event}/with/key/a` }, 'url holds a placeholder'],
    [{ header: { Title: '{{event}}' } }, 'the header Title holds a placeholder'],
    [{ url: `${url}/#N/A` }, 'url holds a formula error'],
    [{ url: `${url}?id=#¡VALOR!` }, 'url holds a formula error'],
    [{ url: `${url}/#N/A/press` }, 'url holds a formula error'],
    [{ url: `${url}/1.23E+17` }, 'url holds a rounded number'],
    [{ serial: 'BG12A34567' }, 'the serial does not have the form BG12-A34567'],
    [{ events: ['triple'] }, 'ev must list one or more of'],
  ])('is refused with %j', (options, expectedMessage) => {
    expect(() => issueFields({ url, ...options })).toThrow(expectedMessage);
  });

  test.each(['1.23E+17', '1,23457E+17', '1.23e+17', '1E+17', '1.23E17'])(
    'is refused with the rounded token %s',
    (token) => {
      expect(() => issueFields({ url, token })).toThrow('the token is a rounded number');
    },
  );

  test.each(['#N/A', '#REF!', '#NAME?', '#DIV/0!', '#NV', '#WERT!', 'Err:502', '######'])(
    'is refused with the formula error %s as its token',
    (token) => {
      expect(() => issueFields({ url, token })).toThrow('the token is a formula error');
    },
  );

  test.each([
    { token: '1e10' },
    { token: '4E17' },
    { token: '123456789012345e17' },
    { token: '#abc!' },
    { token: 'ab1E+17' },
    { serial: 'Any' },
    { serial: 'bg12-a34567' },
    { url: `${url}/1e10#section` },
    { url: `${url}?filter={"a":1}` },
    { url: `${url}?template=yes&message={{if%20.battery}}{{.event}}{{else}}-{{end}}` },
    { url: `${url}/%7B%7Bevent%7D%7D` },
  ])('is issued with %j', (options) => {
    expect(() => issueFields({ url, ...options })).not.toThrow();
  });

  test.each([
    ['tok', { token: 'x'.repeat(3000) }],
    ['pid', { token: 'x'.repeat(900), providerId: 'ü'.repeat(400) }],
  ])('that is too large for a QR symbol names %s, its longest field in bytes', (name, options) => {
    expect(() => issueFields({ url, ...options })).toThrow(`the longest field is ${name}`);
  });

  test('may have "Bearer " in a token that is sent verbatim', () => {
    expect(issueFields({ url, token: 'Bearer a', tokenHeaderName: 'X-Key' }).tok).toBe('Bearer a');
  });
});

describe('a preset', () => {
  test.each([
    [slackUrl, 'body_template.text'],
    ['https://discord.com/api/webhooks/1/example', 'body_template.content'],
    ['https://hook.eu2.make.com/example', 'token_header_name'],
    [appsScriptUrl, 'accept_redirect'],
  ])('is chosen for %s, and sets %s', (receiverUrl, fieldPath) => {
    expect(issueFields({ url: receiverUrl })).toHaveProperty(fieldPath);
  });

  test("is not chosen for a host that only starts with a receiver's", () => {
    const fields = issueFields({ url: 'https://script.google.com.fleet.example/exec' });

    expect(fields).not.toHaveProperty('accept_redirect');
  });

  test("for Apps Script accepts only the redirect to a script's output", () => {
    expect(issueFields({ url: appsScriptUrl }).accept_redirect).toBe(
      'script.googleusercontent.com',
    );
  });

  test('applies to any URL when it is named', () => {
    expect(issueFields({ url, preset: 'make' }).token_header_name).toBe('x-make-apikey');
  });

  test('is turned off by "none"', () => {
    expect(issueFields({ url: slackUrl, preset: 'none' })).not.toHaveProperty('body_template');
  });

  test('is overridden by an option', () => {
    const bodyTemplate = { text: 'Pressed' };

    expect(issueFields({ url: slackUrl, bodyTemplate }).body_template).toEqual(bodyTemplate);
  });
});

describe('the next version of a code', () => {
  const previousFields = JSON.parse(createSetupCodeText({ iat: 0, ttl_seconds: 30, note: 'kept' }));

  test('changes only the given field, ver, iat and sig', () => {
    expect(issueFields({ token: 'new-token' }, previousFields)).toEqual({
      ...previousFields,
      tok: 'new-token',
      ver: 2,
      iat: issueTime.getTime() / 1000,
      sig: expect.any(String),
    });
  });

  test('gets a new k with rotateKey', () => {
    expect(issueFields({ rotateKey: true }, previousFields).k).not.toBe(previousFields.k);
  });

  test('is signed with the previous k when k rotates', () => {
    const text = JSON.stringify(issueFields({ rotateKey: true }, previousFields));
    const binding = {
      providerId: previousFields.pid,
      bindingVersion: 1,
      signingKey: previousFields.k,
    };

    expect(verifySetupCode(text, issueTime, binding).isAccepted).toBe(true);
  });

  test('drops an omitted field', () => {
    expect(issueFields({ omit: ['tok'] }, previousFields)).not.toHaveProperty('tok');
  });

  test('turns double off for sendSingleOnRelease', () => {
    expect(issueFields({ sendSingleOnRelease: true }, previousFields).ev).toEqual([
      'single',
      'hold',
    ]);
  });

  test('keeps a custom template when the receiver stays the same', () => {
    const slackFields = issueFields({ url: slackUrl, bodyTemplate: { text: 'Pressed' } });

    expect(issueFields({ url: `${slackUrl}2` }, slackFields).body_template).toEqual({
      text: 'Pressed',
    });
  });

  test("drops the previous receiver's preset when the receiver changes", () => {
    const appsScriptFields = issueFields({ url: appsScriptUrl });

    expect(issueFields({ url }, appsScriptFields)).not.toHaveProperty('accept_redirect');
  });

  test('for Apps Script stops accepting every redirect', () => {
    const appsScriptFields = issueFields({ url: appsScriptUrl, acceptRedirect: true });

    expect(issueFields({}, appsScriptFields).accept_redirect).toBe('script.googleusercontent.com');
  });

  test('does not inherit headers for another host', () => {
    const fields = issueFields({ url, header: { 'X-Key': 'a' } });

    expect(() => issueFields({ url: 'https://b.example/' }, fields)).toThrow(
      'pass --header for b.example, or --omit headers',
    );
  });

  test('does not inherit the token for another host', () => {
    expect(() => issueFields({ url: 'https://b.example/' }, previousFields)).toThrow(
      'the previous token is for hooks.fleet.example; pass a token for b.example, or --omit tok',
    );
  });

  test.each([
    [{ providerId: 'b.example' }, 'pid is "b.example"; expected "fleet.example"'],
    [{ bindingVersion: 1 }, 'ver is 1; expected greater than 1'],
  ])('is refused with %j, which the app would reject', (options, expectedMessage) => {
    expect(() => issueFields(options, previousFields)).toThrow(expectedMessage);
  });
});
