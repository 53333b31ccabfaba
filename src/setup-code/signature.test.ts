import { createHmac } from 'node:crypto';
import * as fc from 'fast-check';
import { getCanonicalJson, signSetupCode } from '.';

describe('the canonical JSON', () => {
  test('sorts keys by code unit at every level', () => {
    expect(getCanonicalJson({ b: { z: 1, Z: 2 }, a: { 9: 1, 10: 2 } })).toBe(
      '{"a":{"10":2,"9":1},"b":{"Z":2,"z":1}}',
    );
  });

  test('keeps the order of an array', () => {
    expect(getCanonicalJson({ ev: ['single', 'hold'] })).toBe('{"ev":["single","hold"]}');
  });

  test('escapes neither slashes nor non-ASCII characters', () => {
    expect(getCanonicalJson({ pid: 'Müller/😀' })).toBe('{"pid":"Müller/😀"}');
  });

  test('omits sig at the top level only', () => {
    expect(getCanonicalJson({ sig: 'a', note: { sig: 'b' } })).toBe('{"note":{"sig":"b"}}');
  });

  test('includes a field named __proto__', () => {
    expect(getCanonicalJson(JSON.parse('{"__proto__":{"a":1}}'))).toBe('{"__proto__":{"a":1}}');
  });
});

test("sig equals Node's HMAC-SHA256 for any key and text", () => {
  const unicodeText = fc.string({ unit: 'binary', maxLength: 80, size: 'max' });
  const property = fc.property(unicodeText, unicodeText, (signingKey, pid) => {
    const { sig } = JSON.parse(signSetupCode({ pid }, signingKey));

    expect(sig).toBe(
      createHmac('sha256', signingKey).update(JSON.stringify({ pid })).digest('hex'),
    );
  });
  fc.assert(property, { seed: 1 });
});
