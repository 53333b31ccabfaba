import type { JsonObject } from './types';

const maxHeaderCount = 16;
// The `token` rule of RFC 9110.
const headerNamePattern = /^[\w!#$%&'*+.^`|~-]+$/;
const reservedHeaderNames = [
  'authorization',
  'connection',
  'content-length',
  'content-type',
  'cookie',
  'host',
  'idempotency-key',
  'transfer-encoding',
];

export function isPrintableAscii(value: unknown): value is string {
  return typeof value === 'string' && /^[ -~]*$/.test(value);
}

/** Returns the rule that `token_header_name` breaks; undefined if it is valid. */
export function findTokenHeaderNameError(name: string): string | undefined {
  if (!headerNamePattern.test(name)) return 'must be a valid header name';
  const lowerCaseName = name.toLowerCase();
  const isReserved =
    lowerCaseName !== 'authorization' && reservedHeaderNames.includes(lowerCaseName);
  return isReserved ? `must not be ${lowerCaseName}` : undefined;
}

/** Returns the rule that `headers` breaks; undefined if it is valid. */
export function findHeadersError(headers: JsonObject): string | undefined {
  const names = Object.keys(headers);
  if (names.length > maxHeaderCount) {
    return `has ${names.length} entries; expected at most ${maxHeaderCount}`;
  }
  if (!names.every((name) => headerNamePattern.test(name))) return 'has an invalid header name';
  if (!Object.values(headers).every(isPrintableAscii)) return 'must have printable ASCII values';

  const lowerCaseNames = new Set(names.map((name) => name.toLowerCase()));
  if (lowerCaseNames.size < names.length) return 'has two names that differ only in case';
  const reservedName = reservedHeaderNames.find((name) => lowerCaseNames.has(name));
  return reservedName === undefined ? undefined : `must not set ${reservedName}`;
}
