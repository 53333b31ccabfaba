import { parseSetupCode, type CurrentBinding, type JsonObject } from '../../src/setup-code';

export interface PreviousCode {
  fields: JsonObject;
  host: string;
  /** What the app holds once it has accepted this code. */
  binding: CurrentBinding;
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
