import { readFileSync } from 'node:fs';
import { create as createFont, type Font } from 'fontkit';
import { normalizeLabel } from './text';

// PDF's built-in fonts cover Western European letters only.
export const bodyFontPath = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');
export const titleFontPath = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf');
// Despite its name, this file covers most of Unicode, including CJK, Thai and emoji.
const fallbackFontPath =
  require.resolve('@fontsource/unifontex/files/unifontex-latin-400-normal.woff');

// pdfkit has no bidirectional layout, and the fallback font no shaping tables. These scripts need
// neither, unlike Arabic, Hebrew, Devanagari and an emoji that is composed of several.
const supportedScriptsPattern =
  /^[\p{sc=Common}\p{sc=Inherited}\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Armenian}\p{sc=Georgian}\p{sc=Ethiopic}\p{sc=Thai}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Bopomofo}\p{sc=Hangul}]*$/u;
const composedEmojiPattern = /\u200d|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u{e007f}/u;

const fontsByPath = new Map<string, Font>();

/** Returns the font that prints `label` correctly; undefined if there is none. */
export function findLabelFontPath(label: string): string | undefined {
  const text = normalizeLabel(label);
  if (!supportedScriptsPattern.test(text) || composedEmojiPattern.test(text)) return undefined;
  return [titleFontPath, fallbackFontPath].find((fontPath) => hasAllGlyphs(fontPath, text));
}

function hasAllGlyphs(fontPath: string, text: string): boolean {
  const font = fontsByPath.get(fontPath) ?? (createFont(readFileSync(fontPath)) as Font);
  fontsByPath.set(fontPath, font);
  return font.glyphsForString(text).every(({ id }) => id !== 0);
}
