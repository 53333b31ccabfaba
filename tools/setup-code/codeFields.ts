import { randomBytes } from 'node:crypto';
import { pressTypes } from '../../modules/relay';
import type { JsonObject } from '../../src/setup-code';
import { detectPresetName, presets, type PresetName } from './presets';
import type { PreviousCode } from './previousCode';

/** The command-line options that decide a code's fields. */
export interface CodeOptions {
  url?: string;
  token?: string;
  providerId?: string;
  serial?: string;
  buttonName?: string;
  signingKey?: string;
  rotateKey?: boolean;
  bindingVersion?: number;
  issuedAt?: number;
  preset?: PresetName;
  events?: string[];
  tokenHeaderName?: string;
  header?: Record<string, string>;
  bodyTemplate?: unknown;
  acceptRedirect?: boolean;
  acceptRedirectHost?: string;
  ttlSeconds?: number;
  sendSingleOnRelease?: boolean;
  sendTestOnConfirm?: boolean;
  retryUntilExpiry?: boolean;
  preconnectPath?: string;
  /** Names of the previous code's fields to leave out. */
  omit?: string[];
}

/** From lowest to highest precedence: the defaults, the previous code, the preset, the options. */
export function buildFields(
  options: CodeOptions,
  now: Date,
  previousCode?: PreviousCode,
): JsonObject {
  const randomKey = randomBytes(32).toString('base64url');
  const defaultFields = {
    v: 1,
    // If `url` is unparsable, any `pid` lets verification report that as the only error.
    pid: URL.parse(options.url ?? '')?.hostname || 'unknown',
    k: randomKey,
    bind: 'any',
  };
  const optionFields = {
    pid: options.providerId,
    url: options.url,
    tok: options.token,
    k: options.rotateKey ? randomKey : options.signingKey,
    ev: options.events ?? getDefaultEvents(options, previousCode),
    bind: options.serial,
    ver: options.bindingVersion ?? (previousCode?.binding?.bindingVersion ?? 0) + 1,
    iat: options.issuedAt ?? Math.floor(now.getTime() / 1000),
    token_header_name: options.tokenHeaderName,
    headers: options.header,
    body_template: options.bodyTemplate,
    accept_redirect: options.acceptRedirectHost ?? options.acceptRedirect,
    ttl_seconds: options.ttlSeconds,
    send_single_on_release: options.sendSingleOnRelease,
    button_name: options.buttonName,
    send_test_on_confirm: options.sendTestOnConfirm,
    retry_until_expiry: options.retryUntilExpiry,
    preconnect_path: options.preconnectPath,
  };
  return Object.fromEntries([
    ...Object.entries(defaultFields),
    ...getInheritedEntries(options, previousCode),
    ...Object.entries(optionFields).filter(([, value]) => value !== undefined),
  ]);
}

function getDefaultEvents(options: CodeOptions, previousCode?: PreviousCode): string[] {
  const events = (previousCode?.fields.ev ?? pressTypes) as string[];
  return options.sendSingleOnRelease ? events.filter((event) => event !== 'double') : events;
}

/** Returns the fields of the previous code, then those of the preset. */
function getInheritedEntries(
  { url, preset, omit = [] }: CodeOptions,
  previousCode?: PreviousCode,
): [string, unknown][] {
  const previousFields = previousCode?.fields ?? {};
  const previousPresetName = detectPresetName(String(previousFields.url));
  const presetName = preset ?? (url === undefined ? previousPresetName : detectPresetName(url));
  const keptEntries = Object.entries(previousFields).filter(([name]) => !omit.includes(name));
  // A previous code for the same receiver already has the fields that its author chose. The
  // exception is `accept_redirect: true`, which counts Apps Script's sign-in page as a delivery.
  const acceptsSignInPage =
    presetName === 'apps-script' && Object.fromEntries(keptEntries).accept_redirect === true;
  if (preset === undefined && presetName === previousPresetName && !acceptsSignInPage) {
    return keptEntries;
  }

  return [
    ...keptEntries.filter(([name]) => !Object.hasOwn(presets[previousPresetName].fields, name)),
    ...Object.entries(presets[presetName].fields),
  ];
}
