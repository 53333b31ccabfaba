import path from 'node:path';
import { CardDocument } from './CardDocument';
import { formatCardId, getCardName, pdfFileName, type Card } from './cardFiles';
import { renderPng } from './qrRenderers';
import { createPrintSymbol } from './qrSymbol';
import type { SecretFile } from './secretFiles';

const progressInterval = 250;

/** Returns the PNG file of each card, and the PDF. */
export async function renderCards(cards: Card[], directory: string): Promise<SecretFile[]> {
  const cardDocument = new CardDocument();
  const pngFiles = cards.map(({ label, text, setupCode }, index) => {
    const symbol = createPrintSymbol(text);
    const symbolPng = renderPng(symbol);
    const cardId = formatCardId(index + 1);
    cardDocument.addCard({ label, cardId, setupCode, symbolPng, moduleCount: symbol.length });
    reportProgress(index + 1, cards.length);
    return {
      filePath: path.join(directory, `${getCardName(index + 1)}.png`),
      content: symbolPng,
      namePattern: 'card-[0-9]*.png',
    };
  });
  const pdfContent = await cardDocument.finishPdf();
  return [...pngFiles, { filePath: path.join(directory, pdfFileName), content: pdfContent }];
}

function reportProgress(finishedCount: number, totalCount: number): void {
  const isComplete = finishedCount === totalCount;
  if (!isComplete && finishedCount % progressInterval !== 0) return;
  const lineEnd = process.stderr.isTTY && !isComplete ? '\r' : '\n';
  process.stderr.write(`Rendered ${finishedCount} of ${totalCount} cards${lineEnd}`);
}
