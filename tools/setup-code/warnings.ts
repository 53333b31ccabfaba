import { isFormulaError } from './codeValidation';
import { groupByKey } from './groupByKey';
import { getRowSerial, type SpreadsheetRow } from './spreadsheet';
import { getLabelKey } from './text';

const maxListedLineCount = 5;

export function printWarning(warning: string): void {
  console.warn(`warning: ${warning}`);
}

/** Describes the values that make a working card, but are probably not what the user meant. */
export function findWarnings({ url, label }: { url: string; label?: string }): string[] {
  const warnings = [];
  if (url.includes('/webhook-test/')) {
    warnings.push(
      "an n8n /webhook-test/ URL works only briefly; use the node's production URL, with /webhook/",
    );
  }
  if (label && isFormulaError(label)) warnings.push('the label is a formula error, such as #N/A');
  return warnings;
}

/** Returns one message for each kind of warning, with the first lines that it applies to. */
export function findRowWarnings(rows: SpreadsheetRow[]): string[] {
  const sameTokenRows = findDuplicates(rows, ({ token }) => token);
  const sameLabelRows = findDuplicates(rows, (row) => getRowSerial(row) || getLabelKey(row.label));
  const rowWarnings = rows.flatMap((row) => {
    const warnings = findWarnings(row);
    if (sameTokenRows.has(row)) {
      warnings.push(
        'the same token is on several rows, so it cannot be revoked or exchanged for one button',
      );
    }
    if (sameLabelRows.has(row)) {
      warnings.push(
        'the same label is on several rows without a serial, so --previous cannot match them',
      );
    }
    return warnings.map((warning) => ({ lineNumber: row.lineNumber, warning }));
  });
  return [...groupByKey(rowWarnings, ({ warning }) => warning)].map(
    ([warning, group]) => `${formatLineNumbers(group)}: ${warning}`,
  );
}

function findDuplicates(
  rows: SpreadsheetRow[],
  getKey: (row: SpreadsheetRow) => string,
): Set<SpreadsheetRow> {
  return new Set([...groupByKey(rows, getKey).values()].filter((group) => group.length > 1).flat());
}

export function formatLineNumbers(rows: { lineNumber: number }[]): string {
  const noun = rows.length === 1 ? 'line' : 'lines';
  const list = rows
    .slice(0, maxListedLineCount)
    .map(({ lineNumber }) => lineNumber)
    .join(', ');
  const unlistedCount = rows.length - maxListedLineCount;
  return unlistedCount > 0 ? `${noun} ${list} and ${unlistedCount} more` : `${noun} ${list}`;
}
