import path from 'node:path';
import type { IssuedCode } from './issueCode';
import { formatManifest } from './manifest';
import type { SecretFile } from './secretFiles';

export interface Card extends IssuedCode {
  /** An empty string if the card has none, or if it is unknown. */
  label: string;
}

export const pdfFileName = 'cards.pdf';
export const manifestFileName = 'manifest.csv';
/** The subdirectory that keeps the records of the cards that no longer have a row. */
export const droppedDirectoryName = 'dropped';

export function formatCardId(cardNumber: number): string {
  return String(cardNumber).padStart(4, '0');
}

export function getCardName(cardNumber: number): string {
  return `card-${formatCardId(cardNumber)}`;
}

/** Returns what `batch --previous` reads: the JSON file of each card, and the manifest. */
export function createRecordFiles(cards: Card[], directory: string): SecretFile[] {
  if (cards.length === 0) return [];
  const jsonFiles = cards.map(({ text }, index) => ({
    filePath: path.join(directory, `${getCardName(index + 1)}.json`),
    content: `${text}\n`,
    namePattern: 'card-[0-9]*.json',
  }));
  const manifest = formatManifest(
    cards.map(({ label, setupCode }, index) => ({
      card: getCardName(index + 1),
      label,
      serial: setupCode.targetSerial ?? '',
      host: setupCode.host,
      version: String(setupCode.bindingVersion),
    })),
  );
  return [...jsonFiles, { filePath: path.join(directory, manifestFileName), content: manifest }];
}
