import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  droppedDirectoryName,
  getCardName,
  manifestFileName,
  pdfFileName,
  type Card,
} from './cardFiles';
import { parseManifest, type ManifestEntry } from './manifest';
import { readCodeFile } from './previousCode';

export interface PreviousCard extends Card {
  filePath: string;
  /** Whether the previous batch already had no row for this card. */
  isDropped?: boolean;
}

/** Throws if a card is missing, because its row would get a first card, which its button rejects. */
export function readPreviousCards(directory: string, now: Date): PreviousCard[] {
  const isDirectory = statSync(directory, { throwIfNoEntry: false })?.isDirectory();
  const cards = isDirectory ? readCards(directory, now) : [];
  if (cards.length === 0) {
    throw new Error(`${directory} holds no cards; --previous takes a batch's output directory`);
  }
  const droppedDirectory = path.join(directory, droppedDirectoryName);
  const droppedCards = existsSync(droppedDirectory) ? readCards(droppedDirectory, now) : [];
  return [...cards, ...droppedCards.map((card) => ({ ...card, isDropped: true }))];
}

/** Returns a directory beside `directory` whose manifest has a later version of one of `cards`. */
export function findLaterBatch(directory: string, cards: PreviousCard[]): string | undefined {
  const versionsByKey = new Map(
    cards.map(({ label, setupCode }) => [
      setupCode.targetSerial ?? `${setupCode.host} ${label}`,
      setupCode.bindingVersion,
    ]),
  );
  const isLaterVersion = ({ serial, host, label, version }: ManifestEntry): boolean =>
    Number(version) > (versionsByKey.get(serial || `${host} ${label}`) ?? Infinity);

  const parentDirectory = path.join(directory, '..');
  return readdirSync(parentDirectory)
    .map((name) => path.join(parentDirectory, name))
    .find((sibling) => {
      try {
        return parseManifest(readFileSync(path.join(sibling, manifestFileName))).some(
          isLaterVersion,
        );
      } catch {
        // `sibling` is not a batch.
        return false;
      }
    });
}

function readCards(directory: string, now: Date): PreviousCard[] {
  const entriesByNumber = readManifest(path.join(directory, manifestFileName));
  const fileNumbers = readdirSync(directory)
    .filter((fileName) => /^card-\d{4,5}\.(json|png)$/.test(fileName))
    .map(parseCardNumber);
  const cardNumbers =
    entriesByNumber.size > 0
      ? [...new Set([...entriesByNumber.keys(), ...fileNumbers])]
      : listConsecutiveNumbers(Math.max(countPdfCards(directory), ...fileNumbers));

  return cardNumbers.map((cardNumber) => {
    const filePath = path.join(directory, `${getCardName(cardNumber)}.json`);
    return readCard(filePath, entriesByNumber.get(cardNumber), now);
  });
}

function readCard(filePath: string, entry: ManifestEntry | undefined, now: Date): PreviousCard {
  if (!existsSync(filePath)) {
    throw new Error(
      `${filePath} is missing; restore it. If it is lost, delete its PNG, list only the other ` +
        `cards in ${manifestFileName}, and have its user unbind the button`,
    );
  }
  const { text, setupCode } = readCodeFile(filePath, now);
  // A greater version is a card that `create --previous` has updated since.
  const isOlder = setupCode.bindingVersion < Number(entry?.version);
  const hasOtherSerial = entry?.serial && entry.serial.toUpperCase() !== setupCode.targetSerial;
  if (isOlder || hasOtherSerial) {
    throw new Error(`${filePath} has another serial or an older version than ${manifestFileName}`);
  }
  return { text, setupCode, filePath, label: entry?.label || (setupCode.buttonName ?? '') };
}

/** Returns the entries by card number; none for a batch that has no manifest. */
function readManifest(filePath: string): Map<number, ManifestEntry> {
  try {
    const entries = existsSync(filePath) ? parseManifest(readFileSync(filePath)) : [];
    const entriesByNumber = new Map(entries.map((entry) => [parseCardNumber(entry.card), entry]));
    if (entriesByNumber.size < entries.length) throw new Error('two rows have the same card');
    return entriesByNumber;
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`);
  }
}

/** Accepts `card-0007`, `0007` and `7`. */
function parseCardNumber(text: string): number {
  const digits = /\d+/.exec(text);
  if (!digits) throw new Error(`card is ${JSON.stringify(text)}; expected the form card-0001`);
  return Number(digits[0]);
}

/** Each card is one image. Without a manifest, only this count shows that the last files are gone. */
function countPdfCards(directory: string): number {
  const pdfPath = path.join(directory, pdfFileName);
  const pdfSource = existsSync(pdfPath) ? readFileSync(pdfPath, 'latin1') : '';
  return pdfSource.match(/^\/Subtype \/Image$/gm)?.length ?? 0;
}

function listConsecutiveNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}
