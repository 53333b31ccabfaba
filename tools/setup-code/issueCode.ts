import {
  signSetupCode,
  verifySetupCode,
  type JsonObject,
  type SetupCode,
} from '../../src/setup-code';
import { buildFields, type CodeOptions } from './codeFields';
import { validateInheritedSecrets, validateSetupCode, validateUrl } from './codeValidation';
import type { PreviousCode } from './previousCode';
import { maxSymbolBytes } from './qrSymbol';

export interface IssuedCode {
  /** Compact JSON in ASCII that fits a QR symbol. */
  text: string;
  setupCode: SetupCode;
}

/** Signs a code, and throws unless it would work on a button that is bound by `previousCode`. */
export function issueCode(
  options: CodeOptions,
  now: Date,
  previousCode?: PreviousCode,
): IssuedCode {
  const fields = buildFields(options, now, previousCode);
  validateUrl(String(fields.url));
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

  const result = verifySetupCode(text, now, currentBinding);
  if (!result.isAccepted) throw new Error(result.detail);
  const { setupCode } = result;
  validateSetupCode(setupCode);
  if (previousCode) validateInheritedSecrets(setupCode, options, previousCode.host);
  return { text, setupCode };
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
