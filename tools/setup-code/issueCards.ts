import type { PreviousBatch } from './PreviousBatch';
import type { Card } from './cardFiles';
import type { CodeOptions } from './codeFields';
import { groupByKey } from './groupByKey';
import { issueCode } from './issueCode';
import type { MatchedRow } from './matchRows';
import type { PreviousCode } from './previousCode';
import { findHostsWithTokens, getRowHost, getRowSerial, type SpreadsheetRow } from './spreadsheet';
import { normalizeLabel } from './text';

/** Returns a card for each row, or throws one error that lists every bad row. */
export function issueCards(
  rows: MatchedRow[],
  options: CodeOptions,
  now: Date,
  previousBatch?: PreviousBatch,
): Card[] {
  // An error in the options is reported once, not for every row.
  issueCode({ ...options, url: 'https://example.com' }, now);

  const rowsBySerial = groupByKey(rows, getRowSerial);
  const hostsWithTokens = findHostsWithTokens(rows);
  const cards: Card[] = [];
  const errors: string[] = [];
  for (const row of rows) {
    try {
      validateRow(row, rowsBySerial, hostsWithTokens);
      cards.push(issueCard(row, options, now, previousBatch?.getPreviousCode(row)));
    } catch (error) {
      errors.push(`line ${row.lineNumber}: ${(error as Error).message}`);
    }
  }
  if (errors.length > 0) throw new Error(`invalid rows; nothing was written\n${errors.join('\n')}`);
  return cards;
}

function validateRow(
  row: SpreadsheetRow,
  rowsBySerial: Map<string, SpreadsheetRow[]>,
  hostsWithTokens: Set<string>,
): void {
  const sameSerialRow = rowsBySerial.get(getRowSerial(row))?.find((otherRow) => otherRow !== row);
  if (sameSerialRow) throw new Error(`the serial is also on line ${sameSerialRow.lineNumber}`);
  if (row.error) throw new Error(row.error);
  const host = getRowHost(row);
  if (row.token === '' && hostsWithTokens.has(host)) {
    throw new Error(`the token is empty, but other rows for ${host} have one`);
  }
}

function issueCard(
  { label, serial, url, token }: SpreadsheetRow,
  options: CodeOptions,
  now: Date,
  previousCode?: PreviousCode,
): Card {
  const omit = [...(options.omit ?? []), 'button_name'];
  const rowOptions = { ...options, url, token: token || undefined, serial: serial || 'any', omit };
  const isNamed = label !== '' && !options.omit?.includes('button_name');
  const buttonName = isNamed ? normalizeLabel(label) : undefined;
  try {
    return { label, ...issueCode({ ...rowOptions, buttonName }, now, previousCode) };
  } catch {
    // The label can be too long for `button_name` or for the QR symbol. Any other error recurs.
    return { label, ...issueCode(rowOptions, now, previousCode) };
  }
}
