import path from 'node:path';
import { manifestFileName } from './cardFiles';
import { groupByKey } from './groupByKey';
import type { PreviousCard } from './previousCards';
import { getRowSerial, type SpreadsheetRow } from './spreadsheet';
import { getLabelKey } from './text';

export interface MatchedRow extends SpreadsheetRow {
  /** The card that the row's button holds; undefined for a new row. */
  previousCard?: PreviousCard;
}

/** What a row and a card are compared by. A value that is absent or unknown is an empty string. */
interface MatchKeys {
  serial: string;
  label: string;
  /** The token, or the URL if there is no token. */
  credential: string;
  url: string;
}

type RowEntry = MatchKeys & { row: MatchedRow; isResolved?: boolean };
type CardEntry = MatchKeys & { card: PreviousCard; isResolved?: boolean };

interface Entries {
  rowEntries: RowEntry[];
  cardEntries: CardEntry[];
}

/**
 * Finds each row's card by serial, then by label, then by a token or URL that only those two have.
 * A row that is neither matched nor certainly new gets an `error`.
 */
export function matchRows(rows: SpreadsheetRow[], cards: PreviousCard[]): MatchedRow[] {
  const entries = { rowEntries: rows.map(createRowEntry), cardEntries: cards.map(createCardEntry) };
  matchByUniqueKey(entries, 'serial', haveDifferentSerials);
  matchByLabel(entries);
  matchByUniqueKey(entries, 'credential', haveDifferentSerials);
  matchByUniqueKey(entries, 'url', haveDifferentIdentities);
  rejectUncertainRows(entries);
  return entries.rowEntries.map(({ row }) => row);
}

function matchByUniqueKey(
  { rowEntries, cardEntries }: Entries,
  keyName: keyof MatchKeys,
  isExcluded: (rowKeys: MatchKeys, cardKeys: MatchKeys) => boolean,
): void {
  const cardsByKey = groupByKey(cardEntries, (entry) => entry[keyName]);
  for (const [key, sameKeyRows] of groupByKey(rowEntries, (entry) => entry[keyName])) {
    const rowEntry = getOnlyItem(sameKeyRows);
    const cardEntry = getOnlyItem(cardsByKey.get(key));
    if (!rowEntry || !cardEntry || rowEntry.isResolved || cardEntry.isResolved) continue;
    if (!isExcluded(rowEntry, cardEntry)) recordMatch(rowEntry, cardEntry);
  }
}

function matchByLabel({ rowEntries, cardEntries }: Entries): void {
  const rowsByLabel = groupByKey(rowEntries.filter(isUnresolved), ({ label }) => label);
  const cardsByLabel = groupByKey(cardEntries.filter(isUnresolved), ({ label }) => label);
  for (const [label, sameLabelRows] of rowsByLabel) {
    const sameLabelCards = cardsByLabel.get(label) ?? [];
    for (const rowEntry of sameLabelRows) {
      const candidates = sameLabelCards.filter((entry) => !haveDifferentSerials(rowEntry, entry));
      const [cardEntry] = candidates;
      if (!cardEntry) continue;
      const isAmbiguous =
        candidates.length > 1 ||
        sameLabelRows.some(
          (entry) => entry !== rowEntry && !haveDifferentSerials(entry, cardEntry),
        );
      if (isAmbiguous) {
        recordError(rowEntry, 'several rows or previous cards have this label', cardEntry);
      } else {
        recordMatch(rowEntry, cardEntry);
      }
    }
  }
}

function rejectUncertainRows({ rowEntries, cardEntries }: Entries): void {
  const unmatchedCards = cardEntries.filter(isUnresolved);
  for (const rowEntry of rowEntries.filter(isUnresolved)) {
    const cardEntry = unmatchedCards.find((entry) => !haveDifferentIdentities(rowEntry, entry));
    if (!cardEntry) continue;
    const cause = `no serial or label shows whether this row is for ${cardEntry.card.filePath}`;
    recordError(rowEntry, cause, cardEntry);
  }
}

/** A row with another serial is for a replacement button, which must not share the previous key. */
function haveDifferentSerials(rowKeys: MatchKeys, cardKeys: MatchKeys): boolean {
  return rowKeys.serial !== '' && cardKeys.serial !== '' && rowKeys.serial !== cardKeys.serial;
}

/** Compares the serials if both are known, and otherwise the labels if both are known. */
function haveDifferentIdentities(rowKeys: MatchKeys, cardKeys: MatchKeys): boolean {
  if (rowKeys.serial !== '' && cardKeys.serial !== '') return rowKeys.serial !== cardKeys.serial;
  return rowKeys.label !== '' && cardKeys.label !== '' && rowKeys.label !== cardKeys.label;
}

function recordMatch(rowEntry: RowEntry, cardEntry: CardEntry): void {
  rowEntry.row.previousCard = cardEntry.card;
  rowEntry.isResolved = true;
  cardEntry.isResolved = true;
}

function recordError(rowEntry: RowEntry, cause: string, { card }: CardEntry): void {
  const manifestPath = path.join(path.dirname(card.filePath), manifestFileName);
  rowEntry.row.error ??=
    `${cause}; give each button its own label, ` +
    `here and in ${manifestPath} (columns card and label)`;
  rowEntry.isResolved = true;
}

function createRowEntry(row: SpreadsheetRow): RowEntry {
  return {
    row: { ...row },
    serial: getRowSerial(row),
    label: getLabelKey(row.label),
    credential: row.token || row.url,
    url: row.url,
  };
}

function createCardEntry(card: PreviousCard): CardEntry {
  const { targetSerial, secrets } = card.setupCode;
  // `secrets.url` is normalized, unlike a row's URL.
  const { url } = JSON.parse(card.text) as { url: string };
  return {
    card,
    serial: targetSerial ?? '',
    label: getLabelKey(card.label),
    credential: secrets.token ?? url,
    url,
  };
}

function isUnresolved({ isResolved }: RowEntry | CardEntry): boolean {
  return !isResolved;
}

function getOnlyItem<Item>(items: Item[] = []): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}
