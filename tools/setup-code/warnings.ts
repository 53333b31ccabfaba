import type { SpreadsheetRow } from './spreadsheet';

const serialPattern = /^([a-z]{2}\d{2}-[a-z]\d{5}|any)$/i;
// How a spreadsheet program saves a number of 12 or more digits.
const roundedNumberPattern = /^\d([.,]\d+)?E\+\d+$/;
const formulaErrorPattern = /^#(N\/A|[A-Z\d/]+[!?])$/;
const rightToLeftPattern = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const maxListedLineCount = 5;

/** Describes the values that make a valid code, but are probably not what the user meant. */
export function findWarnings({
  label = '',
  serial,
  token = '',
}: Partial<SpreadsheetRow>): string[] {
  const warnings = [];
  if (serial && !serialPattern.test(serial)) {
    warnings.push('the serial does not have the form BG12-A34567, so no button may match it');
  }
  if (roundedNumberPattern.test(token)) {
    warnings.push('the token looks like a rounded number; format its column as text');
  }
  if (formulaErrorPattern.test(token)) {
    warnings.push('the token looks like a formula error, such as #N/A');
  }
  if (rightToLeftPattern.test(label)) {
    warnings.push('the words of a right-to-left label are printed from left to right');
  }
  return warnings;
}

/** Returns one message for each kind of warning, with the first lines that it applies to. */
export function findRowWarnings(rows: SpreadsheetRow[]): string[] {
  const lineNumbersByWarning = new Map<string, number[]>();
  for (const row of rows) {
    for (const warning of findWarnings(row)) {
      const lineNumbers = lineNumbersByWarning.get(warning) ?? [];
      lineNumbers.push(row.lineNumber);
      lineNumbersByWarning.set(warning, lineNumbers);
    }
  }
  return [...lineNumbersByWarning].map(
    ([warning, lineNumbers]) => `${formatLineNumbers(lineNumbers)}: ${warning}`,
  );
}

function formatLineNumbers(lineNumbers: number[]): string {
  const noun = lineNumbers.length === 1 ? 'line' : 'lines';
  const list = lineNumbers.slice(0, maxListedLineCount).join(', ');
  const unlistedCount = lineNumbers.length - maxListedLineCount;
  return unlistedCount > 0 ? `${noun} ${list} and ${unlistedCount} more` : `${noun} ${list}`;
}
