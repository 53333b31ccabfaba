import {
  createSetupCodeText,
  defaultSetupCodeFields,
  issueTime,
  tamperWithSetupCode,
  verifyFields,
} from '../../test/support/setupCodes';
import { matchesSerial, parseSetupCode, verifySetupCode } from '.';

const { pid, url, tok, k, iat } = defaultSetupCodeFields;
const currentBinding = { providerId: pid, bindingVersion: 3, signingKey: k };

function verifyRebind(overrides, signingKey = k) {
  return verifySetupCode(createSetupCodeText(overrides, signingKey), issueTime, currentBinding);
}

describe('a new binding', () => {
  test('gets the fields of the code', () => {
    expect(verifyFields({}).setupCode).toEqual({
      providerId: pid,
      host: 'hooks.fleet.example',
      bindingVersion: 1,
      eventsEnabled: { single: true, double: true, hold: true },
      targetSerial: null,
      secrets: { url, token: tok, signingKey: k, headers: {} },
    });
  });

  test('is rejected if a key other than k signed it', () => {
    const text = createSetupCodeText({}, 'other-key');

    expect(verifySetupCode(text, issueTime, null).reason).toBe('invalid_signature');
  });

  test.each([
    ['truncated', (sig) => sig.slice(0, 32)],
    ['extended', (sig) => `${sig}00`],
    ['in Base64', (sig) => Buffer.from(sig, 'hex').toString('base64')],
  ])('is rejected if sig is %s', (_, changeSignature) => {
    const text = createSetupCodeText();
    const tamperedText = tamperWithSetupCode(text, { sig: changeSignature(JSON.parse(text).sig) });

    expect(verifySetupCode(tamperedText, issueTime, null).reason).toBe('invalid_signature');
  });
});

describe('iat', () => {
  test('is accepted 300 s ahead of the clock', () => {
    expect(verifyFields({ iat: iat + 300 }).isAccepted).toBe(true);
  });

  test('is rejected 301 s ahead of the clock', () => {
    expect(verifyFields({ iat: iat + 301 }).reason).toBe('issued_in_future');
  });

  test('is accepted at any age', () => {
    expect(verifyFields({ iat: 0 }).isAccepted).toBe(true);
  });
});

describe('a rebind of version 3', () => {
  test.each([4, 10])('is accepted with ver %i', (ver) => {
    expect(verifyRebind({ ver }).isAccepted).toBe(true);
  });

  test.each([2, 3])('is stale with ver %i', (ver) => {
    expect(verifyRebind({ ver }).reason).toBe('stale_version');
  });

  test('is rejected if pid differs only in case', () => {
    expect(verifyRebind({ ver: 4, pid: pid.toUpperCase() }).reason).toBe('provider_mismatch');
  });

  test('yields its own k as the next signing key', () => {
    expect(verifyRebind({ ver: 4, k: 'next-key' }).setupCode.secrets.signingKey).toBe('next-key');
  });

  test('is rejected if its own new k signed it', () => {
    expect(verifyRebind({ ver: 4, k: 'next-key' }, 'next-key').reason).toBe('invalid_signature');
  });
});

describe('the order of the checks', () => {
  const faults = [
    { reason: 'unsupported_version', fields: { v: 2 } },
    { reason: 'malformed', fields: { ev: [] } },
    { reason: 'invalid_url', fields: { url: 'http://a.example/' } },
    { reason: 'issued_in_future', fields: { iat: iat + 301 } },
    { reason: 'provider_mismatch', fields: { pid: 'other.example' } },
    { reason: 'stale_version', fields: { ver: 3 } },
  ];

  test.each(faults)('puts $reason before every later reason', (fault) => {
    const remainingFields = faults.slice(faults.indexOf(fault)).map(({ fields }) => fields);

    const result = verifyRebind(Object.assign({}, ...remainingFields), 'other-key');

    expect(result.reason).toBe(fault.reason);
  });
});

describe('parseSetupCode', () => {
  test('does not check the signature', () => {
    expect(parseSetupCode(createSetupCodeText({}, 'other-key'), issueTime).isAccepted).toBe(true);
  });

  test('runs the checks that need no button', () => {
    const text = createSetupCodeText({ iat: iat + 301 });

    expect(parseSetupCode(text, issueTime).reason).toBe('issued_in_future');
  });
});

test.each([
  ['any', 'BG12-A34567', true],
  ['BG12-A34567', 'BG12-A34567', true],
  ['bg12-a34567', 'BG12-A34567', true],
  ['BG12-A34567', 'bg12-a34567', true],
  ['BG12-A34567', 'BG12-A34568', false],
  ['BG12', 'BG12-A34567', false],
])('matchesSerial with bind %s and serial %s is %s', (bind, serial, expected) => {
  expect(matchesSerial(verifyFields({ bind }).setupCode, serial)).toBe(expected);
});
