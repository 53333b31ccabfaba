import * as fc from 'fast-check';
import {
  createSetupCodeText,
  issueTime,
  tamperWithSetupCode,
  verifyFields,
} from '../../test/support/setupCodes';
import { getCanonicalJson, setupCodeFields, verifySetupCode } from '.';

const parameters = { seed: 1, numRuns: 300 };
const anyResult = { isAccepted: expect.any(Boolean) };

const unicodeText = fc.string({ unit: 'binary', minLength: 1 });
const fieldNames = fc.constantFrom(...setupCodeFields.map(({ name }) => name), 'note', 'toJSON');
const validTexts = fc
  .record(
    {
      pid: unicodeText,
      url: fc.webUrl({ validSchemes: ['https'], withQueryParameters: true }),
      tok: fc.string(),
      k: unicodeText,
      ev: fc.shuffledSubarray(['single', 'double', 'hold'], { minLength: 1 }),
      bind: unicodeText,
      ver: fc.maxSafeInteger(),
      headers: fc.dictionary(fc.stringMatching(/^x-[a-z]+$/), fc.string(), { maxKeys: 16 }),
      ttl_seconds: fc.integer({ min: 5, max: 86_400 }),
      note: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
    },
    { requiredKeys: [] },
  )
  .map((fields) => createSetupCodeText(fields));

function verifyText(text) {
  return verifySetupCode(text, issueTime, null);
}

test('any text does not throw', () => {
  const property = fc.property(fc.oneof(unicodeText, fc.json()), (text) => {
    expect(verifyText(text)).toMatchObject(anyResult);
  });
  fc.assert(property, parameters);
});

test('a code with any JSON value in any fields does not throw', () => {
  const changes = fc.dictionary(fieldNames, fc.jsonValue(), { maxKeys: 3 });
  const property = fc.property(validTexts, changes, (text, fields) => {
    expect(verifyText(tamperWithSetupCode(text, fields))).toMatchObject(anyResult);
  });
  fc.assert(property, parameters);
});

test('a code with any character replaced does not throw', () => {
  const property = fc.property(validTexts, fc.nat(), fc.nat(0xffff), (text, offset, codeUnit) => {
    const index = offset % text.length;
    const damagedText =
      text.slice(0, index) + String.fromCharCode(codeUnit) + text.slice(index + 1);

    expect(verifyText(damagedText)).toMatchObject(anyResult);
  });
  fc.assert(property, parameters);
});

test('any signed code with valid fields is accepted', () => {
  const property = fc.property(validTexts, (text) => {
    expect(verifyText(text)).toMatchObject({ isAccepted: true });
  });
  fc.assert(property, parameters);
});

test('the order of the keys never changes the result', () => {
  const property = fc.property(validTexts, fc.gen(), (text, generateValue) => {
    const entries = Object.entries(JSON.parse(text));
    const shuffledEntries = generateValue(fc.shuffledSubarray, entries, {
      minLength: entries.length,
    });

    const result = verifyText(JSON.stringify(Object.fromEntries(shuffledEntries)));

    expect(result).toEqual(verifyText(text));
  });
  fc.assert(property, parameters);
});

test('any change to a signed field is rejected', () => {
  const property = fc.property(validTexts, fieldNames, fc.jsonValue(), (text, name, value) => {
    const tamperedText = tamperWithSetupCode(text, { [name]: value });
    fc.pre(getCanonicalJson(JSON.parse(tamperedText)) !== getCanonicalJson(JSON.parse(text)));

    expect(verifyText(tamperedText).isAccepted).toBe(false);
  });
  fc.assert(property, parameters);
});

test('the detail of a rejection never quotes the URL, the token or the key', () => {
  const secrets = fc
    .tuple(fc.constantFrom('', 'http://', 'https://', 'https://a.example/', '\n'), unicodeText)
    .map(([prefix, suffix]) => `${prefix}s3cret${suffix}`);
  const property = fc.property(secrets, secrets, secrets, (url, tok, k) => {
    const result = verifyFields({ url, tok, k, iat: 2 ** 40 });

    expect(result.detail).not.toContain('s3cret');
  });
  fc.assert(property, parameters);
});
