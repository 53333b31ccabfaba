import { verifyFields } from '../../test/support/setupCodes';

const invalidNames = ['', 'X Key', 'X-Key:', 'X-Key\n', 'Schlüssel'];
const reservedNames = [
  'Cookie',
  'Content-Type',
  'Content-Length',
  'Idempotency-Key',
  'HOST',
  'connection',
  'Transfer-Encoding',
];

function createHeaders(headerCount) {
  return Object.fromEntries(Array.from({ length: headerCount }, (_, index) => [`X-${index}`, '1']));
}

describe('headers', () => {
  test('is empty by default', () => {
    expect(verifyFields({}).setupCode.secrets.headers).toEqual({});
  });

  test('is accepted with 16 entries', () => {
    const headers = createHeaders(16);

    expect(verifyFields({ headers }).setupCode.secrets.headers).toEqual(headers);
  });

  test('is malformed with 17 entries', () => {
    expect(verifyFields({ headers: createHeaders(17) })).toMatchObject({
      reason: 'malformed',
      detail: 'headers has 17 entries; expected at most 16',
    });
  });

  test.each([[[]], [null], ['X-Depot: 4']])('must be an object, not %j', (headers) => {
    expect(verifyFields({ headers }).detail).toBe('headers must be a JSON object');
  });

  test.each(invalidNames)('must not have the name %j', (name) => {
    expect(verifyFields({ headers: { [name]: '1' } }).detail).toBe(
      'headers has an invalid header name',
    );
  });

  test.each(['Authorization', ...reservedNames])('must not set %s', (name) => {
    expect(verifyFields({ headers: { [name]: '1' } }).detail).toBe(
      `headers must not set ${name.toLowerCase()}`,
    );
  });

  test.each(['4\r\nCookie: a', 'Köln', 4, null])('must not have the value %j', (value) => {
    expect(verifyFields({ headers: { 'X-Depot': value } }).detail).toBe(
      'headers must have printable ASCII values',
    );
  });

  test('must not repeat a name in another case', () => {
    expect(verifyFields({ headers: { 'X-Depot': '1', 'x-depot': '2' } }).detail).toBe(
      'headers has two names that differ only in case',
    );
  });
});

describe('token_header_name', () => {
  test.each([undefined, ''])('is ignored when tok is %j', (tok) => {
    const { setupCode } = verifyFields({ tok, token_header_name: 'X-Key' });

    expect(setupCode.tokenHeaderName).toBeUndefined();
  });

  test.each(['x-make-apikey', 'Authorization'])('is accepted as %s', (name) => {
    expect(verifyFields({ token_header_name: name }).setupCode.tokenHeaderName).toBe(name);
  });

  test.each([...invalidNames, ...reservedNames, null, 7])('is malformed as %j', (name) => {
    expect(verifyFields({ token_header_name: name })).toMatchObject({
      reason: 'malformed',
      detail: expect.stringMatching(/^token_header_name must/),
    });
  });

  test('must not also be in headers', () => {
    const result = verifyFields({ token_header_name: 'X-Key', headers: { 'x-key': '1' } });

    expect(result.detail).toBe('token_header_name must not also be a name in headers');
  });
});
