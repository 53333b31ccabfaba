import {
  signSetupCode,
  verifySetupCode,
  type JsonObject,
  type SetupCode,
} from '../../src/setup-code';
import { buildFields, type CodeOptions } from './codeFields';
import type { PreviousCode } from './previousCode';
import { maxSymbolBytes } from './qrSymbol';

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
  if (/^authorization: /i.test(secrets.token ?? '')) {
    throw new Error('the token starts with the header name "Authorization:"; pass only the token');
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
