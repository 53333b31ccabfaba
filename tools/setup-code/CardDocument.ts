import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { create as createFont, type Font } from 'fontkit';
import PDFDocument from 'pdfkit';

export interface Card {
  label: string;
  /** Small print under the label. */
  details: string[];
  symbolPng: Buffer;
  /** The symbol's width in modules, quiet zone included. */
  moduleCount: number;
}

const steps = [
  'Open Button Relay on your iPhone and tap “Scan setup code”.',
  'Point the camera at this code. If the app asks, hold your button for 7 seconds.',
  'Tap “Confirm”. Your button is ready.',
];
const privacyNote = 'Keep this card private. The code works like a password.';

// Lengths are in points. The cards stay inside the area that A4 and US Letter share.
const pageMargin = 32;
const cardWidth = 531;
const printableHeight = 732;
const cardPadding = 10;
const textPadding = 17;
// 4 pixels at 150 dpi.
const minModuleSize = 1.92;

// PDF's built-in fonts cover Western European letters only.
const bodyFontPath = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');
const titleFontPath = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf');
// Despite its name, this file covers most of Unicode, including CJK, Thai and emoji.
const fallbackFontPath =
  require.resolve('@fontsource/unifontex/files/unifontex-latin-400-normal.woff');

/** A PDF of cards to cut out, each as wide as the page. */
export class CardDocument {
  private readonly pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    info: { Title: 'Button Relay setup cards' },
  });
  private readonly pdfChunks: Buffer[] = [];
  private readonly titleFont = createFont(readFileSync(titleFontPath)) as Font;
  private cardTop = pageMargin;

  addCard(card: Card): void {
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

  private drawText({ label, details }: Card, left: number, cardHeight: number): void {
    const { pdf } = this;
    const top = this.cardTop + textPadding;
    const bottom = this.cardTop + cardHeight - textPadding;
    const width = pageMargin + cardWidth - cardPadding - left;
    const title = normalizeLabel(label) || 'Set up your button';
    const hasAllGlyphs = this.titleFont.glyphsForString(title).every(({ id }) => id !== 0);

    // `height` limits the title and the details to two lines each.
    pdf
      .font(hasAllGlyphs ? titleFontPath : fallbackFontPath)
      .fontSize(15)
      .fillColor('black');
    pdf.text(title, left, top, { width, height: 2.5 * pdf.currentLineHeight(), ellipsis: true });
    pdf.font(bodyFontPath).fontSize(8).fillColor('#555').moveDown(0.3);
    pdf.text(details.join(' · '), { width, height: 2.5 * pdf.currentLineHeight(), ellipsis: true });
    pdf.fontSize(10).fillColor('black').moveDown(1);
    pdf.list(steps, { width, listType: 'numbered', textIndent: 16, paragraphGap: 6 });
    pdf.fontSize(8).fillColor('#555');
    pdf.text(privacyNote, left, bottom - pdf.heightOfString(privacyNote, { width }), { width });
  }
}

/** A denser symbol gets a taller card: a quarter, a third or half of the page. */
function getCardHeight(moduleCount: number): number {
  const minCardHeight = moduleCount * minModuleSize + 2 * cardPadding;
  const cardsPerPage = [4, 3].find((count) => printableHeight / count >= minCardHeight) ?? 2;
  return printableHeight / cardsPerPage;
}

function normalizeLabel(label: string): string {
  return label
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
