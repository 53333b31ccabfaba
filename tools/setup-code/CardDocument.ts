import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { SetupCode } from '../../src/setup-code';
import { bodyFontPath, findLabelFontPath, titleFontPath } from './cardFonts';
import { normalizeLabel } from './text';

interface CardContent {
  label: string;
  /** The card's number in its batch, such as `0007`. */
  cardId?: string;
  setupCode: SetupCode;
  /** Whether the code replaces `k`, so that an unbound button rejects it. */
  needsPreviousKey?: boolean;
  symbolPng: Buffer;
  /** The symbol's width in modules, quiet zone included. */
  moduleCount: number;
}

const defaultTitle = 'Set up your button';
const steps = [
  'Open Button Relay on your iPhone and tap “Scan setup code”.',
  'Scan this code there, not in the Camera app. If Button Relay asks, hold your button for 7 seconds. Then tap “Confirm”.',
  'Don’t swipe Button Relay away, or your presses won’t be sent.',
];
const privacyNote = 'Keep this card private. The code works like a password.';
const previousKeyNote =
  'Keep this card private. It works only on the iPhone that is already set up.';

// Lengths are in points. The cards stay inside the area that A4 and US Letter share.
const pageMargin = 32;
const cardWidth = 531;
const printableHeight = 732;
const cardPadding = 10;
const textPadding = 17;
// 4 pixels at 150 dpi.
const minModuleSize = 1.92;

/** A PDF of cards to cut out, each as wide as the page. */
export class CardDocument {
  private readonly pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    info: { Title: 'Button Relay setup cards' },
  });
  private readonly pdfChunks: Buffer[] = [];
  private cardTop = pageMargin;

  addCard(card: CardContent): void {
    const cardHeight = getCardHeight(card.moduleCount);
    if (this.cardTop + cardHeight > pageMargin + printableHeight) {
      this.pdf.addPage();
      this.cardTop = pageMargin;
      // `read` joins the page's many small chunks, whose overhead would dominate memory use.
      this.pdfChunks.push(this.pdf.read() as Buffer);
    }

    const symbolSize = cardHeight - 2 * cardPadding;
    const symbolLeft = pageMargin + cardPadding;
    const symbolTop = this.cardTop + cardPadding;
    this.pdf.rect(pageMargin, this.cardTop, cardWidth, cardHeight).lineWidth(0.5).stroke('#bbb');
    this.pdf.image(card.symbolPng, symbolLeft, symbolTop, { width: symbolSize });
    this.drawText(card, symbolLeft + symbolSize + cardPadding / 2, cardHeight);
    this.cardTop += cardHeight;
  }

  /** Resolves to the PDF's bytes. No card can be added afterwards. */
  async finishPdf(): Promise<Buffer> {
    this.pdf.end();
    return Buffer.concat([...this.pdfChunks, await buffer(this.pdf)]);
  }

  private drawText(card: CardContent, left: number, cardHeight: number): void {
    const { pdf } = this;
    const top = this.cardTop + textPadding;
    const bottom = this.cardTop + cardHeight - textPadding;
    const width = pageMargin + cardWidth - cardPadding - left;
    const labelFontPath = findLabelFontPath(card.label);
    const title = card.label && labelFontPath ? normalizeLabel(card.label) : defaultTitle;
    const note = card.needsPreviousKey ? previousKeyNote : privacyNote;

    // `height` limits the title and the details to two lines each.
    pdf
      .font(labelFontPath ?? titleFontPath)
      .fontSize(15)
      .fillColor('black');
    pdf.text(title, left, top, { width, height: 2.5 * pdf.currentLineHeight(), ellipsis: true });
    pdf.font(bodyFontPath).fontSize(8).fillColor('#555').moveDown(0.3);
    pdf.text(formatDetails(card), { width, height: 2.5 * pdf.currentLineHeight(), ellipsis: true });
    pdf.fontSize(10).fillColor('black').moveDown(0.8);
    pdf.list(steps, { width, listType: 'numbered', textIndent: 16, paragraphGap: 5 });
    pdf.fontSize(8).fillColor('#555');
    pdf.text(note, left, bottom - pdf.heightOfString(note, { width }), { width });
  }
}

/** A denser symbol gets a taller card: a quarter, a third or half of the page. */
function getCardHeight(moduleCount: number): number {
  const minCardHeight = moduleCount * minModuleSize + 2 * cardPadding;
  const cardsPerPage = [4, 3].find((count) => printableHeight / count >= minCardHeight) ?? 2;
  return printableHeight / cardsPerPage;
}

function formatDetails({ cardId, setupCode }: CardContent): string {
  const { targetSerial, bindingVersion, host } = setupCode;
  const details = [
    cardId && `Card ${cardId}`,
    `Version ${bindingVersion}`,
    targetSerial ? `Button ${targetSerial}` : 'Any button',
    host,
  ];
  return details.filter(Boolean).join(' · ');
}
