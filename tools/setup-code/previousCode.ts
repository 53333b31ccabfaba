import { readFileSync } from 'node:fs';
import { parseSetupCode, type CurrentBinding, type JsonObject } from '../../src/setup-code';
import type { IssuedCode } from './issueCode';

export interface PreviousCode {
  /** What the next code inherits. */
  fields: JsonObject;
  host: string;
  /** What the next code is verified against; null if that code is for an unbound button. */
  binding: CurrentBinding | null;
}

export const exchangedKeyVariable = 'SETUP_CODE_EXCHANGED_KEY';

/** Returns the `signing_key` with which an endpoint's reply replaced the previous code's `k`. */
export function readExchangedKey(): string | undefined {
  const key = process.env.SETUP_CODE_EXCHANGED_KEY;
  if (key !== undefined && !/^[ -~]{16,4096}$/.test(key)) {
    throw new Error(`${exchangedKeyVariable} must have 16 to 4096 printable ASCII characters`);
  }
  return key;
}

/** Reads the `--previous` file, if any. The exchanged key, if set, is its binding's key. */
export function readPreviousCode(
  filePath: string | undefined,
  now: Date,
): PreviousCode | undefined {
  if (filePath === undefined) return undefined;
  return createPreviousCode(readCodeFile(filePath, now), readExchangedKey());
}

/** The signature is not checked: a code that rotated `k` was signed with an even earlier key. */
export function readCodeFile(filePath: string, now: Date): IssuedCode {
  const text = readFileSync(filePath, 'utf8').trim();
  const result = parseSetupCode(text, now);
  if (!result.isAccepted) throw new Error(`${filePath} is not a setup code: ${result.detail}`);
  return { text, setupCode: result.setupCode };
}

export function createPreviousCode(
  { text, setupCode }: IssuedCode,
  signingKey = setupCode.secrets.signingKey,
): PreviousCode {
  const { host, providerId, bindingVersion } = setupCode;
  return {
    fields: JSON.parse(text) as JsonObject,
    host,
    binding: { providerId, bindingVersion, signingKey },
  };
}
