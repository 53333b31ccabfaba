import { readFileSync } from 'node:fs';
import { parseSetupCode, type CurrentBinding, type JsonObject } from '../../src/setup-code';

export interface PreviousCode {
  fields: JsonObject;
  host: string;
  /** What the app holds once it has accepted this code. */
  binding: CurrentBinding;
}

export function readPreviousCode(filePath: string, now: Date): PreviousCode {
  return parsePreviousCode(readFileSync(filePath, 'utf8'), now);
}

/** The signature is not checked: a code that rotated `k` was signed with an even earlier key. */
export function parsePreviousCode(text: string, now: Date): PreviousCode {
  const verdict = parseSetupCode(text, now);
  if (!verdict.isAccepted) throw new Error(`--previous is not a setup code: ${verdict.detail}`);
  const { host, providerId, bindingVersion, secrets } = verdict.setupCode;
  return {
    fields: JSON.parse(text.trim()) as JsonObject,
    host,
    binding: { providerId, bindingVersion, signingKey: secrets.signingKey },
  };
}
