import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Command } from 'commander';
import { CardDocument } from './CardDocument';
import type { CodeOptions } from './codeFields';
import { addDeliveryOptions } from './fieldOptions';
import { issueCode, type IssuedCode } from './issueCode';
import { renderPng } from './qrRenderers';
import { createPrintSymbol } from './qrSymbol';
import { checkFileIsNew, writeSecretFiles, type SecretFile } from './secretFiles';
import { parseSpreadsheet, type SpreadsheetRow } from './spreadsheet';
import { findRowWarnings } from './warnings';

interface BatchOptions extends CodeOptions {
  outputDirectory: string;
}

type IssuedRow = SpreadsheetRow & IssuedCode;

const progressInterval = 250;

export const batchCommand = addDeliveryOptions(
  new Command('batch')
    .description('create a setup code for each row of a spreadsheet, and a PDF of cards')
    .argument('<file>', 'CSV with the columns label, serial, url and token; only url is required')
    .requiredOption('--provider-id <id>', 'pid: who issues the codes')
    .requiredOption('--output-directory <directory>', 'where to write the PNG, JSON and PDF files'),
).action(createBatch);

async function createBatch(csvPath: string, options: BatchOptions): Promise<void> {
  const pdfPath = path.join(options.outputDirectory, 'cards.pdf');
  checkFileIsNew(pdfPath);
  const { rows, ignoredColumnNames } = parseSpreadsheet(readFileSync(csvPath));
  for (const name of ignoredColumnNames) {
    console.warn(`warning: the column ${JSON.stringify(name)} is ignored`);
  }
  const issuedRows = issueRows(rows, options);
  findRowWarnings(rows).forEach((warning) => console.warn(`warning: ${warning}`));

  const cardDocument = new CardDocument();
  const files = issuedRows.flatMap((row, index) => {
    const cardFiles = renderCard(row, index + 1, cardDocument, options.outputDirectory);
    reportProgress(index + 1, rows.length);
    return cardFiles;
  });
  writeSecretFiles([...files, { filePath: pdfPath, content: await cardDocument.finishPdf() }]);
  console.log(`Wrote ${pdfPath}, and a PNG and a JSON file for each card`);
}

/** Throws one error that lists every bad row. */
function issueRows(rows: SpreadsheetRow[], options: CodeOptions): IssuedRow[] {
  const now = new Date();
  // An error in the options is reported once, not for every row.
  issueCode({ ...options, url: 'https://example.com' }, now);

  const issuedRows: IssuedRow[] = [];
  const errors: string[] = [];
  for (const row of rows) {
    try {
      if (row.error) throw new Error(row.error);
      const cells = {
        url: row.url,
        token: row.token || undefined,
        serial: row.serial || undefined,
      };
      issuedRows.push({ ...row, ...issueCode({ ...options, ...cells }, now) });
    } catch (error) {
      errors.push(`line ${row.lineNumber}: ${(error as Error).message}`);
    }
  }
  if (errors.length > 0) throw new Error(`invalid rows; nothing was written\n${errors.join('\n')}`);
  return issuedRows;
}

/** Adds the row's card to `cardDocument`, and returns its PNG and JSON files. */
function renderCard(
  { label, text, setupCode }: IssuedRow,
  cardNumber: number,
  cardDocument: CardDocument,
  outputDirectory: string,
): SecretFile[] {
  const cardId = String(cardNumber).padStart(4, '0');
  const symbol = createPrintSymbol(text);
  const symbolPng = renderPng(symbol);
  const buttonText = setupCode.targetSerial ? `Button ${setupCode.targetSerial}` : 'Any button';
  const details = [`Card ${cardId}`, buttonText, setupCode.host];
  cardDocument.addCard({ label, details, symbolPng, moduleCount: symbol.length });

  const basePath = path.join(outputDirectory, `card-${cardId}`);
  return [
    { filePath: `${basePath}.png`, content: symbolPng, namePattern: 'card-[0-9]*.png' },
    { filePath: `${basePath}.json`, content: `${text}\n`, namePattern: 'card-[0-9]*.json' },
  ];
}

function reportProgress(finishedCount: number, totalCount: number): void {
  const isComplete = finishedCount === totalCount;
  if (!isComplete && finishedCount % progressInterval !== 0) return;
  const lineEnd = process.stderr.isTTY && !isComplete ? '\r' : '\n';
  process.stderr.write(`Rendered ${finishedCount} of ${totalCount} cards${lineEnd}`);
}
