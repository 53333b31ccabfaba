import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';
import type { JsonObject } from './types';

// Object rest and spread are avoided here: transpiled, they drop a field named `__proto__`.
function getSignedEntries(fields: JsonObject): [string, unknown][] {
  return Object.entries(fields).filter(([name]) => name !== 'sig');
}

/** Returns the RFC 8785 form of `fields` without `sig`, which is the text that gets signed. */
export function getCanonicalJson(fields: JsonObject): string {
  return canonicalize(Object.fromEntries(getSignedEntries(fields))) as string;
}

export function computeSignature(canonicalJson: string, signingKey: string): string {
  return bytesToHex(hmac(sha256, utf8ToBytes(signingKey), utf8ToBytes(canonicalJson)));
}

/**
 * Returns `fields` and their `sig` as compact JSON, without validating them. `signingKey` is
 * `fields.k` for a new binding, and the previous code's `k` for a rebind.
 */
export function signSetupCode(fields: JsonObject, signingKey: string): string {
  const signature = computeSignature(getCanonicalJson(fields), signingKey);
  return JSON.stringify(Object.fromEntries([...getSignedEntries(fields), ['sig', signature]]));
}
