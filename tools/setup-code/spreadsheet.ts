import { CsvError, parse, type Options } from 'csv-parse/sync';

const columnNames = ['label', 'serial', 'url', 'token'] as const;
type ColumnName = (typeof columnNames)[number];

/** A cell that is empty, or whose column is absent, is an empty string. */
export interface SpreadsheetRow extends Record<ColumnName, string> {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  /** Why the cells cannot be trusted. */
  error?: string;
}

interface CsvRecord {
  lineNumber: number;
  cells: string[];
}

const delimiters = [',', ';', '\t', '|'];
const maxHeaderLineNumber = 100;
const csvOptions: Options = {
  bom: true,
  trim: true,
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** Returns the non-empty rows below the header, which is the first row with a `url` cell. */
export function parseSpreadsheet(bytes: Buffer): {
  rows: SpreadsheetRow[];
  ignoredColumnNames: string[];
} {
  const records = parseRecords(bytes, detectDelimiter(bytes));
  const [header, ...dataRecords] = records.slice(records.findIndex(({ cells }) => isHeader(cells)));
  if (!header || dataRecords.length === 0) throw new Error('the file has no rows below its header');

  const headerNames = header.cells.map((cell) => cell.toLowerCase());
  const ignoredColumnNames = headerNames.filter((name) => name !== '' && !isColumnName(name));
  checkHeader(headerNames, header.lineNumber);
  return { rows: dataRecords.map((record) => createRow(record, headerNames)), ignoredColumnNames };
}

function isColumnName(name: string): boolean {
  return columnNames.some((columnName) => columnName === name);
}

function isHeader(cells: string[]): boolean {
  return cells.some((cell) => cell.trim().toLowerCase() === 'url');
}

function detectDelimiter(bytes: Buffer): string {
  const headOptions = {
    ...csvOptions,
    to_line: maxHeaderLineNumber,
    skip_records_with_error: true,
  };
  const detectedDelimiter = delimiters.find((delimiter) =>
    parse(bytes, { ...headOptions, delimiter }).some(isHeader),
  );
  if (detectedDelimiter === undefined) {
    throw new Error(
      `no column is named "url" in the first ${maxHeaderLineNumber} lines; ` +
        `expected a file saved as "CSV UTF-8" with a header such as ${columnNames.join(',')}`,
    );
  }
  return detectedDelimiter;
}

function parseRecords(bytes: Buffer, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  // csv-parse's own line count takes a CRLF inside a quoted cell for two lines.
  let lineNumber = 1;
  const collectRecord = (cells: string[]): undefined => {
    records.push({ lineNumber, cells: cells.map((cell) => cell.trim()) });
    lineNumber += cells.join().split(/\r\n|\n|\r/).length;
  };
  try {
    parse(bytes, { ...csvOptions, delimiter, on_record: collectRecord });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // The parser's own message can quote a token.
    throw new Error(`line ${lineNumber}: a quotation mark is unclosed or misplaced`);
  }
  return records.filter(({ cells }) => cells.some((cell) => cell !== ''));
}

/** Ignoring a column such as "API token" would print cards that fail every press. */
function checkHeader(headerNames: string[], lineNumber: number): void {
  for (const columnName of columnNames) {
    const matchCount = headerNames.filter((name) => name === columnName).length;
    const similarName = headerNames.find((name) => name.includes(columnName));
    if (matchCount > 1) {
      throw new Error(`line ${lineNumber}: ${matchCount} columns are named "${columnName}"`);
    }
    if (matchCount === 0 && similarName !== undefined) {
      throw new Error(
        `line ${lineNumber}: rename the column ${JSON.stringify(similarName)} ` +
          `to "${columnName}", or remove it`,
      );
    }
  }
}

function createRow({ lineNumber, cells }: CsvRecord, headerNames: string[]): SpreadsheetRow {
  const getCell = (columnName: ColumnName): string => cells[headerNames.indexOf(columnName)] ?? '';
  const row = {
    lineNumber,
    label: getCell('label'),
    serial: getCell('serial'),
    url: getCell('url'),
    token: getCell('token'),
  };
  const columnCount = headerNames.findLastIndex((name) => name !== '') + 1;
  if (cells.slice(columnCount).some((cell) => cell !== '')) {
    return {
      ...row,
      error: 'more cells than the header has; quote a cell that holds the delimiter',
    };
  }
  if (columnNames.some((columnName) => getCell(columnName).includes('\ufffd'))) {
    return { ...row, error: 'the text is not UTF-8; save the file as "CSV UTF-8"' };
  }
  return row.url === '' ? { ...row, error: 'the url cell is empty' } : row;
}
