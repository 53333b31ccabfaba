import { signSetupCode, verifySetupCode, type VerificationResult } from '../../src/setup-code';

/** The fields of a valid code for a new binding. */
export const defaultSetupCodeFields = {
  v: 1,
  pid: 'fleet.example',
  url: 'https://hooks.fleet.example/button',
  tok: 'example-token-abcd1234',
  k: 'example-signing-key-0123456789',
  ev: ['single', 'double', 'hold'],
  bind: 'any',
  ver: 1,
  iat: 1_767_225_600,
};

/**
 * Returns the text of a signed code. An override of `undefined` removes that field. `signingKey`
 * defaults to the code's own `k`, so `{ ver: 2 }` is a valid rebind of the default code.
 */
export function createSetupCodeText(
  overrides: Record<string, unknown> = {},
  signingKey?: string,
): string {
  const fields = { ...defaultSetupCodeFields, ...overrides };
  return signSetupCode(fields, signingKey ?? String(fields.k));
}

/** The clock at which the default code was issued. */
export const issueTime = new Date(defaultSetupCodeFields.iat * 1000);

/** Signs the default code with `overrides`, and verifies it for an unbound button. */
export function verifyFields(overrides: Record<string, unknown>): VerificationResult {
  return verifySetupCode(createSetupCodeText(overrides), issueTime, null);
}

/** Returns `text` with `changes` applied and its original `sig`. */
export function tamperWithSetupCode(text: string, changes: Record<string, unknown>): string {
  return JSON.stringify({ ...(JSON.parse(text) as object), ...changes });
}
