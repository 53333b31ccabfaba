import * as fc from 'fast-check';
import { parseSpreadsheet } from './spreadsheet';

const url = 'https://a.example/hook';
const csv = `label,serial,url,token\nCafé,BG12-A34567,${url},0012\n`;

function parseRows(content) {
  return parseSpreadsheet(Buffer.from(content)).rows;
}

test.each([
  ['commas', csv],
  ['semicolons', csv.replaceAll(',', ';')],
  ['tabs', csv.replaceAll(',', '\t')],
  ['vertical bars', csv.replaceAll(',', '|')],
  ['CRLF line ends', csv.replaceAll('\n', '\r\n')],
  ['CR line ends', csv.replaceAll('\n', '\r')],
  ['a byte order mark', `\ufeff${csv}`],
  ['UTF-16', Buffer.from(`\ufeff${csv.replaceAll(',', '\t').replaceAll('\n', '\r\n')}`, 'utf16le')],
  [
    'header case and spaces',
    csv.replace('label,serial,url,token', ' Label , SERIAL,Url\u00a0,Token'),
  ],
  ['spaces around cells', csv.replaceAll(',', ' , ')],
  ['invisible characters around cells', csv.replace(/[^,\n]+/g, '\u200e\u200b$&\u2060 \u00ad')],
  ['quoted cells', csv.replace(/[^,\n]+/g, '"$&"')],
  ['a title row', `Vans, 17" wheels; March\n\n${csv}`],
  ['a quoted title row', `"""North"" depot",,,\n${csv}`],
  ['a sep line', `sep=;\n${csv.replaceAll(',', ';')}`],
  ['empty rows', csv.replaceAll('\n', '\n\n,,,\n  \n')],
  ['trailing delimiters', csv.replaceAll('\n', ',,\n')],
  ['another column order', `token,url,serial,label\n0012,${url},BG12-A34567,Café`],
])('a file with %s gives the same row', (_, content) => {
  expect(parseRows(content)).toEqual([
    { lineNumber: expect.any(Number), label: 'Café', serial: 'BG12-A34567', url, token: '0012' },
  ]);
});

test('only the url column is required', () => {
  expect(parseRows(`url\n${url}`)).toEqual([
    { lineNumber: 2, label: '', serial: '', url, token: '' },
  ]);
});

test.each(['007', '1e10', '12345678901234567890', 'TRUE', '=A1', '#abc', 'a"b'])(
  'the token %s stays text',
  (token) => {
    expect(parseRows(`token,url\n${token},${url}`)[0].token).toBe(token);
  },
);

test('an emoji at the end of a cell keeps its variation selector', () => {
  expect(parseRows(`label,url\n\u2764\ufe0f,${url}`)[0].label).toBe('\u2764\ufe0f');
});

test('10,000 rows are read, not counting empty ones', () => {
  expect(parseRows(`url\n${`${url}\n,\n`.repeat(10_000)}`)).toHaveLength(10_000);
});

test('commas are text in a file with semicolons', () => {
  expect(parseRows(`label;url\na,b,c;${url}`)[0].label).toBe('a,b,c');
});

test('a line number counts title rows, empty rows and line breaks in a cell', () => {
  const rows = parseRows(`Vans\r\nlabel,url\r\n\r\n"two\r\nlines",${url}\r\nlast,${url}`);

  expect(rows.map(({ lineNumber }) => lineNumber)).toEqual([4, 6]);
});

test('an unknown column is reported as ignored', () => {
  const { ignoredColumnNames } = parseSpreadsheet(Buffer.from(`url,Notes\n${url},spare`));

  expect(ignoredColumnNames).toEqual(['notes']);
});

test.each([
  ['an empty url', 'label,url\nVan,', 'the url cell is empty'],
  ['an unquoted delimiter', `url,token\n${url},ab,cd`, 'more cells than the header has'],
  ['Latin-1 text', Buffer.from(csv, 'latin1'), 'save the file as "CSV UTF-8"'],
])('a row with %s gets an error', (_, content, expectedMessage) => {
  expect(parseRows(content)[0].error).toContain(expectedMessage);
});

test.each([
  ['no content', '', 'no column is named "url"'],
  ['no header', `Van,${url}`, 'no column is named "url"'],
  ['a quote that would join two rows', `label,url\n"A,${url}\n"B",${url}`, 'line 2: a quotation'],
  ['no rows', 'label,url\n\n', 'the file has no rows below its header'],
  ['10,001 rows', `url\n${`${url}\n`.repeat(10_001)}`, 'the file has more than 10,000 rows'],
  ['two url columns', `url,URL\n${url},${url}`, 'line 1: 2 columns are named "url"'],
  ['a misnamed column', `url,API token\n${url},a`, 'rename the column "api token" to "token"'],
  [
    'an unclosed quote',
    `url,token\n${url},"a\n`,
    /^line 2: a quotation mark is unclosed or misplaced$/,
  ],
])('a file with %s is refused', (_, content, expectedMessage) => {
  expect(() => parseRows(content)).toThrow(expectedMessage);
});

test('any quoted cells are read back, apart from surrounding whitespace', () => {
  const cells = fc.string({ unit: fc.constantFrom(...'a0é倉😀 ,;|"\t\r\n') });
  const tables = fc.array(fc.tuple(cells, cells), { minLength: 1 });
  const property = fc.property(tables, fc.constantFrom(',', ';', '\t'), (table, delimiter) => {
    const lines = [['label', 'token', 'url'], ...table.map((row) => [...row, url])].map((row) =>
      row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(delimiter),
    );

    const rows = parseRows(lines.join('\r\n'));

    expect(rows.map(({ label, token }) => [label, token])).toEqual(
      table.map((row) => row.map((cell) => cell.trim())),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
