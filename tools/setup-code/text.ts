// U+FE0F and the tag characters are invisible too, but they complete an emoji.
const invisibleCharacter = String.raw`(?:(?![\ufe0f\u{e0020}-\u{e007f}])[\s\p{Cc}\p{Default_Ignorable_Code_Point}])`;
// The lookbehind keeps the search linear on a long run of spaces inside the text.
const paddingPattern = new RegExp(
  `^${invisibleCharacter}+|(?<!${invisibleCharacter})${invisibleCharacter}+$`,
  'gu',
);

/** Removes whitespace and invisible characters, such as a zero-width space, from both ends. */
export function trimText(text: string): string {
  return text.replace(paddingPattern, '');
}

/** Returns `label` in NFC on one line, with single spaces between its words. */
export function normalizeLabel(label: string): string {
  return label.normalize().replace(/[\s\p{Cc}]+/gu, ' ');
}

/** Labels with the same key differ only in case, spacing or invisible characters. */
export function getLabelKey(label: string): string {
  const visibleLabel = label.replace(/\p{Default_Ignorable_Code_Point}/gu, '').normalize('NFKC');
  // A space between digits stays, so that "Bay 1 12" and "Bay 11 2" differ.
  return normalizeLabel(visibleLabel)
    .replace(/(?<!\d) | (?!\d)/g, '')
    .toUpperCase();
}
