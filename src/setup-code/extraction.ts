import { generateCandidates } from './candidates';
import { findObjects, removeInvisibleCharacters, type ObjectText } from './objectText';
import type { Rejection } from './types';
import { findSigningKey } from './verification';

const maxPastedTextLength = 32_768;

export type ExtractionFailure = 'tooLong' | 'severalCodes';

interface ExtractionResult {
  /** The code's JSON text, or `pastedText` if no single code was found. */
  text: string;
  rejection?: Rejection & { failure: ExtractionFailure };
}

/** Returns whether `text` is meant as a setup code, however damaged, unlike a link or a Wi-Fi code. */
export function resemblesSetupCode(text: string): boolean {
  return /["“”„](v|pid|sig)["“”]\s*:/.test(text);
}

/**
 * Finds the code in `pastedText`, and undoes what mail and chat apps do to text. The result still
 * needs `verifySetupCode`. `storedKeys` are the signing keys of the bindings that it may update.
 */
export function extractSetupCode(pastedText: string, storedKeys: string[]): ExtractionResult {
  function rejectText(failure: ExtractionFailure, detail: string): ExtractionResult {
    return {
      text: pastedText,
      rejection: { isAccepted: false, reason: 'malformed', detail, failure },
    };
  }

  if (pastedText.length > maxPastedTextLength) {
    return rejectText(
      'tooLong',
      `text has ${pastedText.length} characters; expected at most ${maxPastedTextLength}`,
    );
  }
  const objects = findObjects(pastedText).filter(({ lines }) =>
    resemblesSetupCode(removeInvisibleCharacters(lines.join(''))),
  );
  // A reply can quote the same code again, in another layout.
  const codeCount = new Set(objects.map(({ lines }) => lines.join('').replace(/\W/g, ''))).size;
  if (codeCount > 1) {
    return rejectText('severalCodes', `text holds ${codeCount} different codes; expected 1`);
  }
  const [object] = objects;
  return { text: (object && restoreText(object, storedKeys)) ?? pastedText };
}

/** Returns the candidate whose signature is valid, or else the first. */
function restoreText(object: ObjectText, storedKeys: string[]): string | undefined {
  let firstText: string | undefined;
  for (const text of generateCandidates(object)) {
    if (findSigningKey(text, storedKeys) !== undefined) return text;
    firstText ??= text;
  }
  return firstText;
}
