import * as fc from 'fast-check';
import {
  createSetupCodeText,
  defaultSetupCodeFields,
  issueTime,
  tamperWithSetupCode,
} from '../../test/support/setupCodes';
import { extractSetupCode, resemblesSetupCode, verifySetupCode } from '.';

const parameters = { seed: 1, numRuns: 300 };
const codeText = createSetupCodeText({
  button_name: "Driver's blue van",
  k: 'example--signing-key',
  body_template: { text: 'A "{{event}}" press on {{button_name}} -> please call the depot...' },
});

const keepText = (text) => text;
const mapLines = (text, mapLine) => text.split('\n').map(mapLine).join('\n');
const quoteLines = (text, marker = '> ') => mapLines(text, (line) => marker + line);
const indentJson = (text) => JSON.stringify(JSON.parse(text), null, 2);
const addGreeting = (text) => `Hi {name},\n\nHere's your "code": ${text}\n\nThanks :-}`;
/** As a word processor does: a quote opens only after a space or a bracket. */
const curlQuotes = (text) => text.replace(/(?<=^|[\s[{])"/g, '“').replaceAll('"', '”');

function wrapAtColumn(text, width = 76) {
  return text.replace(new RegExp(`.{${width}}(?=.)`, 'g'), '$&\n');
}

function wrapAndTrim(text, width = 76) {
  return wrapAtColumn(text, width).replaceAll(' \n', '\n');
}

function wrapAndPad(text, width = 76) {
  return wrapAtColumn(text, width).replaceAll('\n', ' \n');
}

function wrapAtSpaces(text, width = 76) {
  return text.replace(new RegExp(`(?=.{${width + 1}})(.{1,${width}}|[^ \n]+) `, 'g'), '$1\n');
}

function wrapAndSplitLongWords(text, width = 76) {
  return wrapAtColumn(wrapAtSpaces(text, width), width);
}

const wrapFunctions = [wrapAtColumn, wrapAndTrim, wrapAndPad, wrapAtSpaces, wrapAndSplitLongWords];

function extractText(pastedText, storedKeys = []) {
  return extractSetupCode(pastedText, storedKeys).text;
}

test.each([
  ['inside a greeting', addGreeting],
  ['inside a Markdown fence', (text) => `\`\`\`json\n${text}\n\`\`\``],
  ['after a quote marker', quoteLines],
  ['wrapped with CRLF', (text) => wrapAtColumn(text).replaceAll('\n', '\r\n')],
  ['wrapped with empty lines', (text) => wrapAtColumn(text).replaceAll('\n', '\n\n')],
  ['wrapped and quoted twice', (text) => quoteLines(quoteLines(wrapAtColumn(text)))],
  ['wrapped again in a reply', (text) => quoteLines(wrapAtColumn(quoteLines(wrapAtColumn(text))))],
  ['indented and quoted', (text) => quoteLines(indentJson(text), '>> ')],
  ['with curly quotes', (text) => curlQuotes(text).replaceAll("'", '’')],
  ['with German quotes', (text) => text.replace(/"((?:\\.|[^"])*)"/g, '„$1“')],
  ['with a typographic dash', (text) => text.replace('--', '—')],
  ['with a typographic ellipsis', (text) => text.replace('...', '…')],
  ['with non-breaking spaces', (text) => indentJson(text).replaceAll(' ', '\u00a0')],
  ['with a zero-width space after each character', (text) => text.replace(/./g, '$&\u200b')],
  ['with soft hyphens', (text) => text.replace(/.{30}/g, '$&\u00ad')],
  ['that a reply quotes again', (text) => `${text}\n\n${quoteLines(wrapAtColumn(text))}`],
  ['after another JSON object', (text) => `We receive {"event":"single"}. Paste ${text}`],
])('restores a code %s', (_description, alterText) => {
  expect(extractText(alterText(codeText))).toBe(codeText);
});

test.each(wrapFunctions)('restores a code after %p at every width', (wrapText) => {
  for (let width = 40; width <= 100; width += 1) {
    expect(extractText(wrapText(codeText, width))).toBe(codeText);
  }
});

test('restores a code in which a line break replaced any one space', () => {
  for (const { index } of codeText.matchAll(/ /g)) {
    expect(extractText(`${codeText.slice(0, index)}\n${codeText.slice(index + 1)}`)).toBe(codeText);
  }
});

describe('typographic characters that were signed', () => {
  const text = createSetupCodeText({
    button_name: 'Driver’s van 👩‍🚒',
    body_template: { text: '“{{button_name}}”, “{{event}}”: 5\u00a0km — go…' },
  });

  test.each([
    ['no alteration', keepText],
    ['curly quotes', curlQuotes],
    ['non-breaking spaces', (text) => text.replaceAll(' ', '\u00a0')],
    ['zero-width spaces', (text) => text.replaceAll(',', ',\u200b')],
  ])('are kept after %s', (_description, alterText) => {
    expect(extractText(alterText(text))).toBe(text);
  });
});

test('a stored key restores a code that replaces that key', () => {
  const { k } = defaultSetupCodeFields;
  const text = createSetupCodeText({ ver: 2, k: 'next-key', button_name: 'Blue van' }, k);

  expect(extractText(text.replace(' ', '\n'), ['other-key', k])).toBe(text);
});

test('a wrapped code with a changed field has an invalid signature', () => {
  const text = extractText(wrapAtColumn(tamperWithSetupCode(codeText, { ver: 2 })));

  expect(verifySetupCode(text, issueTime, null).reason).toBe('invalid_signature');
});

test.each(['', 'Hello', codeText.slice(0, -1)])('text %# has no code, and is unchanged', (text) => {
  expect(extractText(text)).toBe(text);
});

test('two different codes are refused', () => {
  expect(extractSetupCode(`${codeText}\n${createSetupCodeText()}`, []).rejection).toMatchObject({
    failure: 'severalCodes',
    reason: 'malformed',
    detail: 'text holds 2 different codes; expected 1',
  });
});

test('a text of 32,768 characters is read', () => {
  expect(extractText(codeText.padStart(32_768, 'Regards\n'))).toBe(codeText);
});

test('a text of 32,769 characters is refused', () => {
  expect(extractSetupCode(codeText.padEnd(32_769), []).rejection).toMatchObject({
    failure: 'tooLong',
    reason: 'malformed',
    detail: 'text has 32769 characters; expected at most 32768',
  });
});

test.each([
  ['https://fleet.example/?v=1&sig=2', false],
  ['WIFI:S:Depot;T:WPA;P:secret;;', false],
  ['{"event":"single"}', false],
  ['{"v":1,"pi', true],
])('resemblesSetupCode(%j) is %j', (text, expectedResult) => {
  expect(resemblesSetupCode(text)).toBe(expectedResult);
});

test('any unaltered code is unchanged', () => {
  const property = fc.property(fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }), (note) => {
    const text = createSetupCodeText({ note });

    expect(extractText(text)).toBe(text);
  });
  fc.assert(property, parameters);
});

test('a code with any sentence is restored from any mail layout', () => {
  const word = fc.oneof(
    { weight: 4, arbitrary: fc.stringMatching(/^[a-z]{1,10}$/) },
    {
      weight: 1,
      arbitrary: fc.constantFrom('>', '"a"', '“a”,', '5\u00a0km', '{{event}}', '}', 'C:\\', 'é'),
    },
  );
  const mail = fc.record({
    sentence: fc.array(word, { maxLength: 40, size: 'max' }).map((words) => words.join(' ')),
    token: fc.base64String({ maxLength: 400, size: 'max' }),
    addContext: fc.constantFrom(keepText, addGreeting),
    replaceQuotes: fc.constantFrom(keepText, curlQuotes),
    wrapText: fc.constantFrom(...wrapFunctions),
    width: fc.integer({ min: 60, max: 80 }),
    marker: fc.constantFrom('', '>', '> ', '>> ', '> > ', '    '),
    lineEnding: fc.constantFrom('\n', '\r\n'),
  });
  const property = fc.property(mail, (options) => {
    const { sentence, token, addContext, replaceQuotes, wrapText, width, marker, lineEnding } =
      options;
    const text = createSetupCodeText({ tok: token, body_template: { text: sentence } });
    const wrappedText = wrapText(replaceQuotes(addContext(text)), width);

    expect(extractText(quoteLines(wrappedText, marker).replaceAll('\n', lineEnding))).toBe(text);
  });
  fc.assert(property, parameters);
});

test('no mix of JSON syntax and mail markup throws', () => {
  const unit = fc.constantFrom(...'{}"“”\\\n >:,\u00a0\u200b', '"v":1', '"sig":');
  const property = fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), (pastedText) => {
    expect(() => extractText(pastedText)).not.toThrow();
  });
  fc.assert(property, parameters);
});
