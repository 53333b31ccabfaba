import { SetupCodeError } from './SetupCodeError';
import { normalizeEndpointUrl } from './endpointUrl';
import { parsePayload, type ParsedPayload, type Payload } from './payload';
import { computeSignature } from './signature';
import type { CurrentBinding, SetupCode, VerificationResult } from './types';

const maxClockSkewSeconds = 300;

/**
 * Runs the checks that need no target button. It does not check the signature, so save a code
 * only after `verifySetupCode` has accepted it.
 */
export function parseSetupCode(text: string, now: Date): VerificationResult {
  return getVerificationResult(() => createSetupCode(parsePayload(text).payload, now));
}

/** Runs every check in order. `currentBinding` is null when the target button is unbound. */
export function verifySetupCode(
  text: string,
  now: Date,
  currentBinding: CurrentBinding | null,
): VerificationResult {
  return getVerificationResult(() => {
    const parsedPayload = parsePayload(text);
    const { payload } = parsedPayload;
    const setupCode = createSetupCode(payload, now);
    if (currentBinding) checkRebind(payload, currentBinding);

    const signingKey = currentBinding ? currentBinding.signingKey : payload.k;
    if (!isSignedWith(parsedPayload, signingKey)) {
      const keyName = currentBinding ? "the previous code's k" : 'k';
      throw new SetupCodeError(
        'invalid_signature',
        `sig is not the HMAC-SHA256 of the canonical JSON under ${keyName}`,
      );
    }
    return setupCode;
  });
}

/** Returns the key that signed `text`: one of `storedKeys`, or the code's own `k`. */
export function findSigningKey(text: string, storedKeys: string[]): string | undefined {
  try {
    const parsedPayload = parsePayload(text);
    return [...storedKeys, parsedPayload.payload.k].find((key) => isSignedWith(parsedPayload, key));
  } catch (error) {
    if (!(error instanceof SetupCodeError)) throw error;
    return undefined;
  }
}

/** Returns whether the button with `serial` may use `setupCode`. */
export function matchesSerial({ targetSerial }: SetupCode, serial: string): boolean {
  return targetSerial === null || targetSerial === serial.toUpperCase();
}

function isSignedWith({ payload, canonicalJson }: ParsedPayload, signingKey: string): boolean {
  return payload.sig.toLowerCase() === computeSignature(canonicalJson, signingKey);
}

function getVerificationResult(runChecks: () => SetupCode): VerificationResult {
  try {
    return { isAccepted: true, setupCode: runChecks() };
  } catch (error) {
    if (!(error instanceof SetupCodeError)) throw error;
    return { isAccepted: false, reason: error.reason, detail: error.message };
  }
}

function createSetupCode(payload: Payload, now: Date): SetupCode {
  const { host, url } = normalizeEndpointUrl(payload.url);
  checkIssueTime(payload, now);
  const serial = payload.bind.toUpperCase();
  return {
    providerId: payload.pid,
    host,
    bindingVersion: payload.ver,
    eventsEnabled: {
      single: payload.ev.includes('single'),
      double: payload.ev.includes('double'),
      hold: payload.ev.includes('hold'),
    },
    // The engine denies background uploads to a binding with `tokenHeaderName`, token or not.
    tokenHeaderName: payload.tok ? payload.token_header_name : undefined,
    bodyTemplate: payload.body_template,
    acceptRedirect: payload.accept_redirect,
    ttlSeconds: payload.ttl_seconds,
    sendSingleOnRelease: payload.send_single_on_release,
    retryUntilExpiry: payload.retry_until_expiry,
    preconnectPath: payload.preconnect_path,
    buttonName: payload.button_name,
    sendTestOnConfirm: payload.send_test_on_confirm,
    targetSerial: serial === 'ANY' ? null : serial,
    secrets: {
      url,
      token: payload.tok || null,
      signingKey: payload.k,
      headers: (payload.headers ?? {}) as Record<string, string>,
    },
  };
}

function checkIssueTime({ iat }: Payload, now: Date): void {
  const secondsAhead = Math.ceil(iat - now.getTime() / 1000);
  if (secondsAhead > maxClockSkewSeconds) {
    throw new SetupCodeError(
      'issued_in_future',
      `iat is ${secondsAhead} s ahead of the clock; expected at most ${maxClockSkewSeconds}`,
    );
  }
}

function checkRebind({ pid, ver }: Payload, { providerId, bindingVersion }: CurrentBinding): void {
  if (pid !== providerId) {
    throw new SetupCodeError(
      'provider_mismatch',
      `pid is ${JSON.stringify(pid)}; expected ${JSON.stringify(providerId)}`,
    );
  }
  if (ver <= bindingVersion) {
    throw new SetupCodeError(
      'stale_version',
      `ver is ${ver}; expected greater than ${bindingVersion}`,
    );
  }
}
