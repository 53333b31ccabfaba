import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Command } from 'commander';
import { PreviousBatch } from './PreviousBatch';
import {
  createRecordFiles,
  droppedDirectoryName,
  manifestFileName,
  pdfFileName,
} from './cardFiles';
import { findLabelFontPath } from './cardFonts';
import type { CodeOptions } from './codeFields';
import { addDeliveryOptions, createOmitOption } from './fieldOptions';
import { issueCards } from './issueCards';
import type { MatchedRow } from './matchRows';
import { findLaterBatch, readPreviousCards, type PreviousCard } from './previousCards';
import { exchangedKeyVariable, readExchangedKey } from './previousCode';
import { renderCards } from './renderCards';
import { assertFileIsNew, writeSecretFiles } from './secretFiles';
import { parseSpreadsheet } from './spreadsheet';
import { findRowWarnings, formatLineNumbers, printWarning } from './warnings';

interface BatchOptions extends CodeOptions {
  outputDirectory: string;
  previous?: string;
}

export const batchCommand = addDeliveryOptions(
  new Command('batch')
    .description('create a setup code for each row of a spreadsheet, and a PDF of cards')
    .argument('<file>', 'CSV of up to 10,000 rows: url, and optionally label, serial and token')
    .option('--provider-id <id>', 'pid: who issues the codes; required without --previous')
    .requiredOption('--output-directory <directory>', 'where to write the cards and manifest.csv')
    .optionsGroup('Reissue:')
    .option('--previous <directory>', 'issue the next version of each card of the latest batch')
    .addOption(createOmitOption()),
).action(createBatch);

async function createBatch(csvPath: string, options: BatchOptions): Promise<void> {
  const now = new Date();
  const { outputDirectory, previous } = options;
  const pdfPath = path.join(outputDirectory, pdfFileName);
  validateOptions(options);
  assertFileIsNew(pdfPath);

  const spreadsheet = parseSpreadsheet(readFileSync(csvPath));
  for (const name of spreadsheet.ignoredColumnNames) {
    printWarning(`the column ${JSON.stringify(name)} is ignored`);
  }
  const previousBatch = previous === undefined ? undefined : readPreviousBatch(previous, now);
  const rows = previousBatch?.resolveRows(spreadsheet.rows, options) ?? spreadsheet.rows;
  const cards = issueCards(rows, options, now, previousBatch);
  const droppedCards = previousBatch?.findCardsWithoutRow(rows) ?? [];

  writeSecretFiles([
    ...(await renderCards(cards, outputDirectory)),
    ...createRecordFiles(cards, outputDirectory),
    ...createRecordFiles(droppedCards, path.join(outputDirectory, droppedDirectoryName)),
  ]);
  console.log(`Wrote ${pdfPath}, ${manifestFileName}, and a PNG and a JSON file for each card`);
  if (previousBatch) reportReissue(rows, droppedCards);
  findRowWarnings(rows).forEach(printWarning);
  reportUnprintableLabels(rows);
}

function validateOptions({ previous, outputDirectory, providerId, omit }: BatchOptions): void {
  if (previous === undefined) {
    if (providerId === undefined)
      throw new Error('pass --provider-id <id> or --previous <directory>');
    if (omit) throw new Error('--omit needs --previous <directory>');
  } else if (path.resolve(previous) === path.resolve(outputDirectory)) {
    throw new Error('--output-directory must differ from --previous; output is never overwritten');
  } else if (readExchangedKey() !== undefined) {
    throw new Error(`${exchangedKeyVariable} is the key of one button; use it with create`);
  }
}

function readPreviousBatch(directory: string, now: Date): PreviousBatch {
  const cards = readPreviousCards(directory, now);
  const laterDirectory = findLaterBatch(directory, cards);
  // Not an error: the later batch can be a draft that nobody scanned.
  if (laterDirectory !== undefined) {
    printWarning(
      `${laterDirectory} has later versions than ${directory}; if its cards were scanned, ` +
        'pass it as --previous, or the buttons reject the new cards',
    );
  }
  return new PreviousBatch(cards);
}

function reportUnprintableLabels(rows: MatchedRow[]): void {
  const unprintableRows = rows.filter(({ label }) => !findLabelFontPath(label));
  if (unprintableRows.length === 0) return;
  printWarning(
    `${formatLineNumbers(unprintableRows)}: the label is left off the card, ` +
      `which cannot print its script or emoji; ${manifestFileName} has it`,
  );
}

function reportReissue(rows: MatchedRow[], droppedCards: PreviousCard[]): void {
  const newRows = rows.filter(({ previousCard }) => !previousCard);
  const newlyDroppedCount = droppedCards.filter(({ isDropped }) => !isDropped).length;
  console.log(
    `Reissued: ${rows.length - newRows.length}. New: ${newRows.length}. ` +
      `Dropped: ${newlyDroppedCount}.`,
  );
  if (newRows.length > 0 && newlyDroppedCount > 0) {
    printWarning(
      `${formatLineNumbers(newRows)}: a new row gets a first card, which a bound button rejects; ` +
        `if the row was only renamed, rename it in the previous ${manifestFileName} too`,
    );
  }
}
