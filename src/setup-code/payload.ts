import * as z from 'zod/mini';
import { pressTypes } from '../../modules/relay';
import { SetupCodeError } from './SetupCodeError';
import { findTemplateError } from './bodyTemplate';
import { findButtonNameError, maxButtonNameLength, normalizeButtonName } from './buttonName';
import { isAbsolutePath, normalizeHostname } from './endpointUrl';
import { findHeadersError, findTokenHeaderNameError, isPrintableAscii } from './headers';
import { getCanonicalJson } from './signature';
import type { JsonObject } from './types';

const maxTextLength = 8192;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function createCheck<Value>(
  findError: (value: Value) => string | undefined,
): z.core.$ZodCheck<Value> {
  return z.superRefine<Value>((value, context) => {
    const message = findError(value);
    if (message !== undefined) context.addIssue(message);
  });
}

// Each message completes a sentence that starts with the field's name.
const requiredString = z.string('must be a non-empty string').check(z.minLength(1));
const integer = z.int('must be an integer');
const optionalBoolean = z.optional(z.boolean('must be true or false'));
const jsonObject = z.custom<JsonObject>(isJsonObject, 'must be a JSON object');
const eventsRule = `must list one or more of ${pressTypes.join(', ')}`;
const buttonNameRule = `must have 1 to ${maxButtonNameLength} characters`;
const redirectRule = 'must be true, false or a host name such as example.com';
const preconnectRule = 'must be a URL path that starts with a single /, with no query';

const payloadSchema = z
  .object({
    pid: requiredString,
    url: requiredString,
    tok: z.optional(z.custom<string>(isPrintableAscii, 'must be a string of printable ASCII')),
    k: requiredString,
    ev: z.array(z.enum(pressTypes, eventsRule), eventsRule).check(z.minLength(1)),
    bind: requiredString,
    ver: integer,
    iat: integer,
    sig: requiredString,
    token_header_name: z.optional(requiredString.check(createCheck(findTokenHeaderNameError))),
    headers: z.optional(jsonObject.check(createCheck(findHeadersError))),
    body_template: z.optional(jsonObject.check(createCheck(findTemplateError))),
    accept_redirect: z.optional(
      z.pipe(
        z.transform((value) => (typeof value === 'string' ? normalizeHostname(value) : value)),
        z.union([z.boolean(), z.string()], redirectRule),
      ),
    ),
    ttl_seconds: z.optional(
      z.int('must be an integer from 5 to 86400').check(z.gte(5), z.lte(86_400)),
    ),
    send_single_on_release: optionalBoolean,
    button_name: z.optional(
      z.string(buttonNameRule).check(
        z.overwrite(normalizeButtonName),
        z.refine((name) => findButtonNameError(name) === undefined, buttonNameRule),
      ),
    ),
    send_test_on_confirm: optionalBoolean,
    retry_until_expiry: optionalBoolean,
    preconnect_path: z.optional(
      z.string(preconnectRule).check(z.refine(isAbsolutePath, preconnectRule)),
    ),
  })
  .check(
    z.refine((payload) => !(payload.send_single_on_release && payload.ev.includes('double')), {
      path: ['send_single_on_release'],
      error: 'must not be true while ev holds double',
    }),
    z.refine(
      ({ headers = {}, token_header_name: tokenHeaderName }) =>
        Object.keys(headers).every((name) => name.toLowerCase() !== tokenHeaderName?.toLowerCase()),
      { path: ['token_header_name'], error: 'must not also be a name in headers' },
    ),
  );

export type Payload = z.infer<typeof payloadSchema>;

export interface ParsedPayload {
  payload: Payload;
  canonicalJson: string;
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    // The parser's own message quotes the text, which can hold a secret.
    throw new SetupCodeError('malformed', 'text is not valid JSON');
  }
}

function canonicalizeFields(fields: JsonObject): string {
  try {
    return getCanonicalJson(fields);
  } catch {
    throw new SetupCodeError(
      'malformed',
      'text holds a lone surrogate or an out-of-range number, which RFC 8785 forbids',
    );
  }
}

/** Runs the `malformed` and `unsupported_version` checks, and throws at the first failure. */
export function parsePayload(text: string): ParsedPayload {
  if (text.length > maxTextLength) {
    throw new SetupCodeError(
      'malformed',
      `text has ${text.length} characters; expected at most ${maxTextLength}`,
    );
  }
  const fields = parseJson(text);
  if (!isJsonObject(fields)) throw new SetupCodeError('malformed', 'text is not a JSON object');
  if (!Number.isInteger(fields.v)) throw new SetupCodeError('malformed', 'v must be an integer');
  if (fields.v !== 1) {
    throw new SetupCodeError('unsupported_version', `v is ${String(fields.v)}; expected 1`);
  }

  const result = payloadSchema.safeParse(fields);
  if (!result.success) {
    const details = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} ${name in fields ? message : 'is missing'}`;
    });
    throw new SetupCodeError('malformed', [...new Set(details)].join('; '));
  }
  return { payload: result.data, canonicalJson: canonicalizeFields(fields) };
}
