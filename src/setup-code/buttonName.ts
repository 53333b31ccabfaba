import { countGraphemes } from 'unicode-segmenter/grapheme';

export const maxButtonNameLength = 40;
// One character can hold any number of combining marks. The longest emoji has 15 code units.
const maxCodeUnitCount = maxButtonNameLength * 16;
// Dictation inserts U+FFFC, and a decoding error U+FFFD.
const separatorPattern = /[\s\p{Cc}\ufffc\ufffd]+/gu;
// U+2800 is the blank Braille cell.
const invisibleCharacterPattern = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]/gu;

/** Returns `text` on one line, with single spaces between its words. */
export function normalizeButtonName(text: string): string {
  return text.replace(separatorPattern, ' ').trim();
}

/** Returns what a reader sees of `name`: its NFC form without invisible characters. */
export function getVisibleName(name: string): string {
  return normalizeButtonName(name.replace(invisibleCharacterPattern, '')).normalize();
}

/** Returns the rule that the normalized `name` breaks. An emoji counts as one character. */
export function findButtonNameError(name: string): 'empty' | 'tooLong' | undefined {
  if (name.length > maxCodeUnitCount || countGraphemes(name) > maxButtonNameLength) {
    return 'tooLong';
  }
  return getVisibleName(name) === '' ? 'empty' : undefined;
}
