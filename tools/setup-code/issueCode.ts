import { randomBytes } from 'node:crypto';
import {
  signSetupCode,
  verifySetupCode,
  type JsonObject,
  type SetupCode,
} from '../../src/setup-code';
import { detectPresetName, presets } from './presets';
import type { PreviousCode } from './previousCode';
import { maxSymbolBytes } from './qrSymbol';

/** The command-line options that decide a code's fields. */
export interface CodeOptions {
  url?: string;
  token?: string;
  providerId?: string;
  serial?: string;
  signingKey?: string;
  rotateKey?: boolean;
  bindingVersion?: number;
  issuedAt?: number;
  preset?: string;
  events?: string[];
  tokenHeaderName?: string;
  header?: Record<string, string>;
  bodyTemplate?: unknown;
  acceptRedirect?: boolean;
  ttlSeconds?: number;
  sendSingleOnRelease?: boolean;
  /** Names of the previous code's fields to leave out. */
  omit?: string[];
}

export interface IssuedCode {
  /** Compact JSON in ASCII that fits a QR symbol. */
  text: string;
  setupCode: SetupCode;
}

/** Signs a code, and throws unless the app would accept it after `previousCode`. */
export function issueCode(
  options: CodeOptions,
  now: Date,
  previousCode?: PreviousCode,
): IssuedCode {
  const fields = buildFields(options, now, previousCode);
  const currentBinding = previousCode?.binding ?? null;
  const text = escapeNonAscii(
    signSetupCode(fields, currentBinding?.signingKey ?? String(fields.k)),
  );
  if (text.length > maxSymbolBytes) {
    throw new Error(
      `the code has ${text.length} bytes, and a QR symbol holds at most ${maxSymbolBytes}; ` +
        `the longest field is ${findLongestFieldName(fields)}`,
    );
  }

  const verdict = verifySetupCode(text, now, currentBinding);
  if (!verdict.isAccepted) throw new Error(verdict.detail);
  checkCommonMistakes(verdict.setupCode, options, previousCode);
  return { text, setupCode: verdict.setupCode };
}

/** From lowest to highest precedence: the defaults, the previous code, the preset, the options. */
function buildFields(options: CodeOptions, now: Date, previousCode?: PreviousCode): JsonObject {
  const randomKey = randomBytes(32).toString('base64url');
  const defaultFields = {
    v: 1,
    // If `url` is unparsable, any `pid` lets verification report that as the only error.
    pid: URL.parse(options.url ?? '')?.hostname || 'unknown',
    k: randomKey,
    ev: options.sendSingleOnRelease ? ['single', 'hold'] : ['single', 'double', 'hold'],
    bind: 'any',
  };
  const optionFields = {
    pid: options.providerId,
    url: options.url,
    tok: options.token,
    k: options.rotateKey ? randomKey : options.signingKey,
    ev: options.events,
    bind: options.serial,
    ver: options.bindingVersion ?? (previousCode?.binding.bindingVersion ?? 0) + 1,
    iat: options.issuedAt ?? Math.floor(now.getTime() / 1000),
    token_header_name: options.tokenHeaderName,
    headers: options.header,
    body_template: options.bodyTemplate,
    accept_redirect: options.acceptRedirect,
    ttl_seconds: options.ttlSeconds,
    send_single_on_release: options.sendSingleOnRelease,
  };
  return Object.fromEntries([
    ...Object.entries(defaultFields),
    ...Object.entries(previousCode?.fields ?? {}).filter(([name]) => !options.omit?.includes(name)),
    ...Object.entries(presets[selectPresetName(options, previousCode)]?.fields ?? {}),
    ...Object.entries(optionFields).filter(([, value]) => value !== undefined),
  ]);
}

function selectPresetName({ preset, url = '' }: CodeOptions, previousCode?: PreviousCode): string {
  if (preset !== undefined) return preset;
  const detectedName = detectPresetName(url);
  // A previous code for the same receiver already has the fields that its author chose.
  const isSameReceiver = detectedName === detectPresetName(String(previousCode?.fields.url));
  return isSameReceiver ? 'none' : detectedName;
}

/** QR decoders guess the character set of non-ASCII bytes, and some guess wrongly. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[^ -~]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function findLongestFieldName(fields: JsonObject): string {
  const getByteCount = (name: string): number =>
    escapeNonAscii(JSON.stringify(fields[name])).length;
  return Object.keys(fields).reduce((longestName, name) =>
    getByteCount(name) > getByteCount(longestName) ? name : longestName,
  );
}

/** Refuses codes that are valid, but would fail every press or send a token to the wrong host. */
function checkCommonMistakes(
  { host, tokenHeaderName, secrets }: SetupCode,
  options: CodeOptions,
  previousCode?: PreviousCode,
): void {
  if (/\S\s+\S/.test(options.url ?? '')) {
    throw new Error('url holds whitespace; write a space as %20');
  }
  if (tokenHeaderName === undefined && /^bearer /i.test(secrets.token ?? '')) {
    throw new Error('the token starts with "Bearer ", which the app adds; remove that prefix');
  }
  if (previousCode && host !== previousCode.host && secrets.token && options.token === undefined) {
    throw new Error(
      `the previous token is for ${previousCode.host}; pass a token for ${host}, or --omit tok`,
    );
  }
}
