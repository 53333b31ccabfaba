import { countGraphemes } from 'unicode-segmenter/grapheme';

const maxCharacterCount = 40;
// One character can hold any number of combining marks. The longest emoji has 15 code units.
const maxCodeUnitCount = maxCharacterCount * 16;
// Dictation leaves U+FFFC behind, and TinyBase reserves both it and U+FFFD.
const separatorPattern = /[\s\u0000-\u001f\ufffc\ufffd]+/g;
const invisibleNamePattern = /^[ \u200b-\u200f\u2060]*$/;

export type NameResult = { name: string; error?: undefined } | { name?: undefined; error: string };

/** Normalizes whitespace, and counts characters as the user sees them: an emoji is one. */
export function parseButtonName(text: string): NameResult {
  const name = text.replace(separatorPattern, ' ').trim();
  if (invisibleNamePattern.test(name)) return { error: 'Enter a name.' };
  if (name.length > maxCodeUnitCount || countGraphemes(name) > maxCharacterCount) {
    return { error: `Use at most ${maxCharacterCount} characters.` };
  }
  return { name };
}

export function getDefaultButtonName(existingNames: string[]): string {
  let number = existingNames.length + 1;
  while (existingNames.includes(`Button ${number}`)) number += 1;
  return `Button ${number}`;
}
