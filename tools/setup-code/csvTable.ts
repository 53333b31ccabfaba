import { CsvError, parse, type Options } from 'csv-parse/sync';
import { trimText } from './text';

export interface CsvRecord {
  /** The line of the file on which the record starts, from 1. */
  lineNumber: number;
  cells: string[];
}

interface CsvTable {
  /** Its cells are in lower case. */
  header: CsvRecord;
  /** The non-empty records below the header. */
  records: CsvRecord[];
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

/** The header is the first record with a `keyColumnName` cell. */
export function parseCsvTable(
  bytes: Buffer,
  keyColumnName: string,
  maxRecordCount = Infinity,
): CsvTable {
  const isHeader = (cells: string[]): boolean =>
    cells.some((cell) => trimText(cell).toLowerCase() === keyColumnName);
  const delimiter = delimiters.find((candidate) => parseHead(bytes, candidate).some(isHeader));
  if (delimiter === undefined) {
    throw new Error(
      `no column is named "${keyColumnName}" in the first ${maxHeaderLineNumber} lines; ` +
        'expected a file saved as "CSV UTF-8", with a header row',
    );
  }

  let header: CsvRecord | undefined;
  const records: CsvRecord[] = [];
  parseRecords(bytes, delimiter, ({ lineNumber, cells }) => {
    if (header) {
      records.push({ lineNumber, cells });
    } else if (isHeader(cells)) {
      header = { lineNumber, cells: cells.map((cell) => cell.toLowerCase()) };
    }
    if (records.length > maxRecordCount) {
      throw new Error(
        `the file has more than ${maxRecordCount.toLocaleString('en')} rows; ` +
          'split it into several batches',
      );
    }
  });
  if (!header || records.length === 0) throw new Error('the file has no rows below its header');
  return { header, records };
}

function parseHead(bytes: Buffer, delimiter: string): string[][] {
  return parse(bytes, {
    ...csvOptions,
    delimiter,
    to_line: maxHeaderLineNumber,
    skip_records_with_error: true,
  });
}

/** Calls `onRecord` with each non-empty record, its cells trimmed. */
function parseRecords(
  bytes: Buffer,
  delimiter: string,
  onRecord: (record: CsvRecord) => void,
): void {
  // csv-parse's own line count takes a CRLF inside a quoted cell for two lines.
  let lineNumber = 1;
  const handleRecord = (rawCells: string[]): undefined => {
    const cells = rawCells.map(trimText);
    if (cells.some((cell) => cell !== '')) onRecord({ lineNumber, cells });
    lineNumber += rawCells.join().split(/\r\n|\n|\r/).length;
  };
  try {
    parse(bytes, { ...csvOptions, delimiter, on_record: handleRecord });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // The parser's own message can quote a token.
    throw new Error(`line ${lineNumber}: a quotation mark is unclosed or misplaced`);
  }
}
