// Inside a string, a line break may or may not stand for a space, and a typographic character may
// or may not be the signer's own. This module lists the possible originals; the signature decides.
import { normalizeSyntax, removeInvisibleCharacters, type ObjectText } from './objectText';

type Substitution = [altered: string, original: string];

const maxCandidateCount = 256;
const lineBreakSubstitution: Substitution = ['\n', ' \n'];
const typographicSubstitutions: Substitution[] = [
  ['\u00a0', ' '],
  ['‘', "'"],
  ['’', "'"],
  ['—', '--'],
  ['…', '...'],
];

/** Yields up to `maxCandidateCount` JSON texts that `object` may have been, least changed first. */
export function* generateCandidates(object: ObjectText): Generator<string> {
  const substitutions = typographicSubstitutions.filter(([altered]) =>
    object.lines.some((line) => line.includes(altered)),
  );
  // First, each kind of alteration is undone everywhere or nowhere.
  let texts = listUnwrappedTexts(object)
    .map(normalizeSyntax)
    .flatMap((text) => [text, removeInvisibleCharacters(text)]);
  for (const [altered, original] of substitutions) {
    texts = texts.flatMap((text) => [text, text.replaceAll(altered, original)]);
  }

  // A breadth-first search adds the exceptions: a Set's iterator also visits later additions.
  const queue = new Set(texts);
  for (const text of queue) {
    yield text.replaceAll('\n', '');
    for (const editedText of generateEdits(text, [lineBreakSubstitution, ...substitutions])) {
      if (queue.size >= maxCandidateCount) break;
      queue.add(editedText);
    }
  }
}

/** Restores the spaces at the line breaks, once for each way of wrapping. The breaks stay. */
function listUnwrappedTexts({ lines, startColumn }: ObjectText): string[] {
  const lengths = lines.map((line, index) => line.length + (index === 0 ? startColumn : 0));
  const width = Math.max(...lengths);

  const isShort = (index: number): boolean => lengths[index] !== width;
  const getWordAtBreak = (index: number): string =>
    [lines[index]?.split(' ').at(-1), lines[index + 1]?.split(' ')[0]].join('');
  const appendSpaces = (needsSpace: (index: number) => boolean): string[] =>
    lines.map((line, index) => (needsSpace(index) ? `${line} ` : line));

  return [
    // Wrapped at a column: with no other change, padded, indented, or trimmed.
    lines,
    lines.map((line) => line.replace(/ $/, '')),
    lines.map((line) => line.trim()),
    appendSpaces(isShort),
    // Wrapped at spaces: with no word split, or with those split that exceed `width`.
    appendSpaces(() => true),
    appendSpaces((index) => isShort(index) || getWordAtBreak(index).length <= width),
  ].map((restoredLines) => restoredLines.join('\n'));
}

/** Yields `text` with one occurrence of one substitution replaced, in either direction. */
function* generateEdits(text: string, substitutions: Substitution[]): Generator<string> {
  for (const [altered, original] of substitutions) {
    yield* replaceEachOccurrence(text, altered, original);
    yield* replaceEachOccurrence(text, original, altered);
  }
}

function* replaceEachOccurrence(
  text: string,
  substring: string,
  replacement: string,
): Generator<string> {
  let index = text.indexOf(substring);
  while (index >= 0) {
    yield text.slice(0, index) + replacement + text.slice(index + substring.length);
    index = text.indexOf(substring, index + 1);
  }
}
