import { parseCsvTable, type CsvRecord } from './csvTable';

const columnNames = ['label', 'serial', 'url', 'token'] as const;
type ColumnName = (typeof columnNames)[number];

/** A cell that is empty, or whose column is absent, is an empty string. */
export interface SpreadsheetRow extends Record<ColumnName, string> {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  /** Why the cells cannot be trusted. */
  error?: string;
}

// A batch is held in memory until every card is rendered. This many cards fit in 1 GiB.
const maxRowCount = 10_000;

/** Returns the non-empty rows below the header, which is the first row with a `url` cell. */
export function parseSpreadsheet(bytes: Buffer): {
  rows: SpreadsheetRow[];
  ignoredColumnNames: string[];
} {
  const { header, records } = parseCsvTable(bytes, 'url', maxRowCount);
  validateHeader(header.cells, header.lineNumber);
  return {
    rows: records.map((record) => createRow(record, header.cells)),
    ignoredColumnNames: header.cells.filter((name) => name !== '' && !isColumnName(name)),
  };
}

/** Returns the host of the row's URL; an empty string if the URL is unparsable. */
export function getRowHost({ url }: SpreadsheetRow): string {
  return URL.parse(url)?.host ?? '';
}

export function findHostsWithTokens(rows: SpreadsheetRow[]): Set<string> {
  const hosts = rows.filter(({ token }) => token !== '').map(getRowHost);
  return new Set(hosts.filter((host) => host !== ''));
}

/** Returns the row's serial in upper case; an empty string if the row is for any button. */
export function getRowSerial({ serial }: SpreadsheetRow): string {
  return serial.toUpperCase() === 'ANY' ? '' : serial.toUpperCase();
}

function isColumnName(name: string): boolean {
  return columnNames.some((columnName) => columnName === name);
}

/** Ignoring a column such as "API token" would print cards that fail every press. */
function validateHeader(headerNames: string[], lineNumber: number): void {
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
