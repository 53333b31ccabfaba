// Reads JSON objects whose text a mail or chat app may have wrapped, quoted or given curly quotes.

/** Zero-width spaces, direction marks and the soft hyphen. Joiners belong to emoji and scripts. */
const invisibleCharacters = '\u00ad\u200b\u200e\u200f\u2060\ufeff';

const maxObjectCount = 64;
const curlyQuotes = '“”„';
const gap = `[\\s${invisibleCharacters}]`;
const escapeSequence = `\\\\${gap}*[^\\s${invisibleCharacters}]`;
const curlyStringCharacter = `${escapeSequence}|[^"${curlyQuotes}\\\\]`;
// A pair of curly quotes that belongs to the value. JSON punctuation follows only a delimiter.
const nestedQuotation = `“(?!${gap}*[,:}\\]])(?:${curlyStringCharacter})*”`;
// The closing delimiter is optional, so that an unterminated string causes no backtracking.
const straightString = `"((?:${escapeSequence}|[^"\\\\])*)"?`;
const curlyString = `[${curlyQuotes}]((?:${nestedQuotation}|${curlyStringCharacter})*)["${curlyQuotes}]?`;

const objectStartPattern = new RegExp(`\\{(?:${gap}|>)*["${curlyQuotes}]`, 'g');
const stringOrBracePattern = new RegExp(`${straightString}|${curlyString}|[{}]`, 'g');
const stringOrGapPattern = new RegExp(`${straightString}|${curlyString}|${gap}+`, 'g');
const escapeSequencePattern = new RegExp(escapeSequence, 'g');
const invisibleCharacterPattern = new RegExp(`[${invisibleCharacters}]`, 'g');

export interface ObjectText {
  /** The text from `{` to `}`, without quote markers and empty lines. */
  lines: string[];
  /** The number of characters between the first line's quote markers and `{`. */
  startColumn: number;
}

/** Returns the outermost complete objects in `text`. */
export function findObjects(text: string): ObjectText[] {
  const objects: ObjectText[] = [];
  let remainingText = text.replace(/\r\n?/g, '\n');
  for (let count = 0; count < maxObjectCount; count += 1) {
    const startIndex = remainingText.search(objectStartPattern);
    if (startIndex < 0) break;
    const linePrefix = remainingText.slice(
      remainingText.lastIndexOf('\n', startIndex) + 1,
      startIndex,
    );
    const startColumn = linePrefix.replace(/^[\s>]+/, '').length;
    // A wrapped line can start with a `>` or a space of its own, so no line loses more than the first.
    const markerPattern = new RegExp(`\n[> \t\u00a0]{0,${linePrefix.length - startColumn}}`, 'g');
    const unquotedText = remainingText.slice(startIndex).replace(markerPattern, '\n');

    const length = findObjectLength(unquotedText);
    if (length === undefined) break;
    objects.push({ lines: unquotedText.slice(0, length).split(/\n+/), startColumn });
    remainingText = unquotedText.slice(length);
  }
  return objects;
}

function findObjectLength(text: string): number | undefined {
  let depth = 0;
  for (const match of text.matchAll(stringOrBracePattern)) {
    if (match[0] === '{') depth += 1;
    if (match[0] === '}') depth -= 1;
    if (depth === 0) return match.index + 1;
  }
  return undefined;
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(invisibleCharacterPattern, '');
}

/** Straightens the quotes that are JSON syntax, and removes the whitespace outside strings. */
export function normalizeSyntax(text: string): string {
  return text.replace(
    stringOrGapPattern,
    (_match, straightContent?: string, curlyContent?: string) => {
      const content = straightContent ?? curlyContent;
      if (content === undefined) return '';
      return `"${content.replace(escapeSequencePattern, normalizeEscapeSequence)}"`;
    },
  );
}

function normalizeEscapeSequence(sequence: string): string {
  const character = sequence.slice(-1);
  return `\\${curlyQuotes.includes(character) ? '"' : character}`;
}
