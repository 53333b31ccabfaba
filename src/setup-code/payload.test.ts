import { createSetupCodeText, issueTime, verifyFields } from '../../test/support/setupCodes';
import { verifySetupCode } from '.';

function verifyText(text) {
  return verifySetupCode(text, issueTime, null);
}

function createMalformedResult(detail) {
  return { isAccepted: false, reason: 'malformed', detail };
}

describe('the scanned text', () => {
  test('is accepted at 8,192 characters', () => {
    expect(verifyText(createSetupCodeText().padEnd(8192)).isAccepted).toBe(true);
  });

  test('is malformed at 8,193 characters', () => {
    expect(verifyText(createSetupCodeText().padEnd(8193))).toEqual(
      createMalformedResult('text has 8193 characters; expected at most 8192'),
    );
  });

  test.each(['', 'WIFI:S:Cafe;P:secret;;', '{"v":1,', '{"v":1}{"v":1}'])(
    'is malformed if it is %j, which is not JSON',
    (text) => {
      expect(verifyText(text)).toEqual(createMalformedResult('text is not valid JSON'));
    },
  );

  test.each(['null', '[]', '1', '"text"'])('is malformed if it is %s, not an object', (text) => {
    expect(verifyText(text)).toEqual(createMalformedResult('text is not a JSON object'));
  });

  test.each([
    ['a byte order mark', (text) => `\ufeff${text}`],
    ['surrounding whitespace', (text) => `\r\n\t ${text} \r\n`],
    ['indentation', (text) => JSON.stringify(JSON.parse(text), null, 2)],
    ['\\u escapes', (text) => text.replaceAll('x', '\\u0078')],
    ['escaped slashes', (text) => text.replaceAll('/', '\\/')],
  ])('gets the same result with %s', (_, reformatText) => {
    expect(verifyText(reformatText(createSetupCodeText()))).toEqual(verifyFields({}));
  });

  test.each(['"\\ud800"', '1e999'])('is malformed with %s, which has no canonical form', (json) => {
    const text = createSetupCodeText().replace('{', `{"note":${json},`);

    expect(verifyText(text)).toEqual(createMalformedResult(expect.stringContaining('RFC 8785')));
  });

  test('does not throw with 3,900 nested arrays in an unknown field', () => {
    const nestedArrays = '['.repeat(3900) + ']'.repeat(3900);
    const text = createSetupCodeText().replace('{', `{"note":${nestedArrays},`);

    expect(verifyText(text).reason).toBe('invalid_signature');
  });
});

describe('v', () => {
  test.each([undefined, null, '1', 1.5, true])('is malformed as %j', (v) => {
    expect(verifyFields({ v })).toEqual(createMalformedResult('v must be an integer'));
  });

  test.each([0, 2, -1])('is unsupported as %j', (v) => {
    expect(verifyFields({ v }).reason).toBe('unsupported_version');
  });
});

describe('a required field', () => {
  test.each(['pid', 'url', 'k', 'ev', 'bind', 'ver', 'iat', 'sig'])(
    'is named when %s is missing',
    (name) => {
      const text = JSON.stringify({ ...JSON.parse(createSetupCodeText()), [name]: undefined });

      expect(verifyText(text)).toEqual(createMalformedResult(`${name} is missing`));
    },
  );

  describe.each(['pid', 'url', 'k', 'bind', 'sig'])('%s', (name) => {
    test.each(['', null, 7, {}])('is malformed as %j', (value) => {
      const text = JSON.stringify({ ...JSON.parse(createSetupCodeText()), [name]: value });

      expect(verifyText(text)).toEqual(createMalformedResult(`${name} must be a non-empty string`));
    });
  });

  describe.each(['ver', 'iat'])('%s', (name) => {
    test.each(['1', null, 1.5, 2 ** 53])('is malformed as %j', (value) => {
      expect(verifyFields({ [name]: value })).toEqual(
        createMalformedResult(`${name} must be an integer`),
      );
    });
  });

  test('is reported together with the other bad fields', () => {
    expect(verifyFields({ pid: '', ver: undefined }).detail).toBe(
      'pid must be a non-empty string; ver is missing',
    );
  });
});

describe('ev', () => {
  test('enables only the presses that it lists', () => {
    const { setupCode } = verifyFields({ ev: ['hold', 'single', 'hold'] });

    expect(setupCode.eventsEnabled).toEqual({ single: true, double: false, hold: true });
  });

  test.each([[[]], [['test']], [['Single']], [['single', null]], ['single']])(
    'is malformed as %j',
    (ev) => {
      expect(verifyFields({ ev })).toEqual(
        createMalformedResult('ev must list one or more of single, double, hold'),
      );
    },
  );
});

describe('tok', () => {
  test.each([undefined, ''])('means no token as %j', (tok) => {
    expect(verifyFields({ tok }).setupCode.secrets.token).toBeNull();
  });

  test('keeps every printable ASCII character', () => {
    const tok = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));

    expect(verifyFields({ tok }).setupCode.secrets.token).toBe(tok);
  });

  test.each(['abc\n', 'a\tb', 'a\x7f', 'é', null, 1234])('is malformed as %j', (tok) => {
    expect(verifyFields({ tok })).toEqual(
      createMalformedResult('tok must be a string of printable ASCII'),
    );
  });
});

describe('ttl_seconds', () => {
  test.each([5, 86_400])('is accepted as %j', (seconds) => {
    expect(verifyFields({ ttl_seconds: seconds }).setupCode.ttlSeconds).toBe(seconds);
  });

  test.each([4, 86_401, 30.5, '30', null])('is malformed as %j', (seconds) => {
    expect(verifyFields({ ttl_seconds: seconds })).toEqual(
      createMalformedResult('ttl_seconds must be an integer from 5 to 86400'),
    );
  });
});

describe('accept_redirect', () => {
  test.each([true, false])('is accepted as %j', (value) => {
    expect(verifyFields({ accept_redirect: value }).setupCode.acceptRedirect).toBe(value);
  });

  test.each([
    ['Script.GoogleUserContent.com', 'script.googleusercontent.com'],
    ['bücher.example', 'xn--bcher-kva.example'],
  ])('normalizes the host %s to %s', (host, expectedHost) => {
    expect(verifyFields({ accept_redirect: host }).setupCode.acceptRedirect).toBe(expectedHost);
  });

  test.each([
    'true',
    '',
    1,
    null,
    'https://a.example',
    'a.example/',
    'a.example:8443',
    'user@a.example',
    '*.a.example',
    'a..example',
  ])('is malformed as %j', (value) => {
    expect(verifyFields({ accept_redirect: value })).toEqual(
      createMalformedResult(
        'accept_redirect must be true, false or a host name such as example.com',
      ),
    );
  });
});

describe('button_name', () => {
  test('is accepted at 40 emoji', () => {
    const name = '👩‍🚒'.repeat(40);

    expect(verifyFields({ button_name: name }).setupCode.buttonName).toBe(name);
  });

  test('has its whitespace normalized', () => {
    expect(verifyFields({ button_name: ' Van\n 12 ' }).setupCode.buttonName).toBe('Van 12');
  });

  test.each(['', ' ', '\u3164', 'x'.repeat(41), 12, null])('is malformed as %j', (name) => {
    expect(verifyFields({ button_name: name })).toEqual(
      createMalformedResult('button_name must have 1 to 40 characters'),
    );
  });
});

describe.each([
  ['send_test_on_confirm', 'sendTestOnConfirm'],
  ['retry_until_expiry', 'retryUntilExpiry'],
])('%s', (fieldName, propertyName) => {
  test.each([true, false])('is accepted as %j', (value) => {
    expect(verifyFields({ [fieldName]: value }).setupCode[propertyName]).toBe(value);
  });

  test.each(['true', 1, null])('is malformed as %j', (value) => {
    expect(verifyFields({ [fieldName]: value })).toEqual(
      createMalformedResult(`${fieldName} must be true or false`),
    );
  });
});

describe('preconnect_path', () => {
  test.each(['/', '/healthz', '/a/b%20c/'])('is accepted as %j', (path) => {
    expect(verifyFields({ preconnect_path: path }).setupCode.preconnectPath).toBe(path);
  });

  test.each([
    '',
    'healthz',
    '.b.example/',
    '@b.example/',
    '//b.example',
    '/\\b.example',
    '/a?b',
    '/a#b',
    '/a b',
    '/a\n',
    '/100%',
    '/é',
    true,
  ])('is malformed as %j', (path) => {
    expect(verifyFields({ preconnect_path: path })).toEqual(
      createMalformedResult(
        'preconnect_path must be a URL path that starts with a single /, with no query',
      ),
    );
  });
});

describe('send_single_on_release', () => {
  test('is accepted as true when ev lacks double', () => {
    const { setupCode } = verifyFields({ send_single_on_release: true, ev: ['single', 'hold'] });

    expect(setupCode.sendSingleOnRelease).toBe(true);
  });

  test('is accepted as false when ev holds double', () => {
    expect(verifyFields({ send_single_on_release: false }).isAccepted).toBe(true);
  });

  test('is malformed as true when ev holds double', () => {
    expect(verifyFields({ send_single_on_release: true })).toEqual(
      createMalformedResult('send_single_on_release must not be true while ev holds double'),
    );
  });

  test('is malformed as a string', () => {
    expect(verifyFields({ send_single_on_release: 'true', ev: ['single'] })).toEqual(
      createMalformedResult('send_single_on_release must be true or false'),
    );
  });
});

test('an unknown field does not change the result', () => {
  expect(verifyFields({ note: { depot: 4 } })).toEqual(verifyFields({}));
});
