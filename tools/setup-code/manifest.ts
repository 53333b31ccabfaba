import { parseCsvTable } from './csvTable';
import { normalizeLabel } from './text';

const columnNames = ['card', 'label', 'serial', 'host', 'version'] as const;

/** `card` is the base name of the card's files, such as `card-0007`. */
export type ManifestEntry = Record<(typeof columnNames)[number], string>;

// A spreadsheet program converts these to a formula, a number, a date or a boolean.
const convertedTextPatterns = [
  /^[\p{N}\p{P}\p{Sm}\p{Sc}]/u,
  /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?[\W\d]+$/i,
  /^(true|false)$/i,
];
// Excel reads a file without a byte order mark in a legacy encoding.
const byteOrderMark = '\ufeff';

export function formatManifest(entries: ManifestEntry[]): string {
  const records = entries.map(({ card, label, serial, host, version }) => [
    card,
    formatTextCell(normalizeLabel(label)),
    formatTextCell(serial),
    formatTextCell(host),
    version,
  ]);
  return byteOrderMark + [columnNames, ...records].map((cells) => `${cells.join()}\n`).join('');
}

/** Only the `card` column is required. A cell whose column is absent is an empty string. */
export function parseManifest(bytes: Buffer): ManifestEntry[] {
  const { header, records } = parseCsvTable(bytes, 'card');
  return records.map(({ lineNumber, cells }) => {
    if (cells.join().includes('\ufffd')) {
      throw new Error(`line ${lineNumber}: the text is not UTF-8; save the file as "CSV UTF-8"`);
    }
    const getCell = (columnName: string): string =>
      (cells[header.cells.indexOf(columnName)] ?? '').replace(/^'/, '');
    return {
      card: getCell('card'),
      label: getCell('label'),
      serial: getCell('serial'),
      host: getCell('host'),
      version: getCell('version'),
    };
  });
}

/** A leading apostrophe keeps a cell as text, and `parseManifest` removes it. */
function formatTextCell(text: string): string {
  const cell = convertedTextPatterns.some((pattern) => pattern.test(text)) ? `'${text}` : text;
  return /[",;\r\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}
