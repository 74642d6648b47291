import fontModules from '@assets/fonts.json';
import { sumValues } from '@domain/math';

import type { Pdf } from './layout';
import { PALETTE } from './palette';
import { toPrintableText, UNSUPPORTED_TEXT_MARKER } from './printableText';

// Users' text is always set in Inter, which has the widest character coverage of the three families.
const TEXT_STYLES = {
  wordmark: { font: 'Lora-SemiBold', size: 17, color: PALETTE.white },
  title: { font: 'Inter-SemiBold', size: 28, color: PALETTE.white },
  subtitle: { font: 'Inter-Regular', size: 11, color: PALETTE.primaryTint },
  heading: { font: 'Cairo-Bold', size: 17, color: PALETTE.primary },
  figure: { font: 'Inter-SemiBold', size: 14, color: PALETTE.text },
  subheading: { font: 'Inter-SemiBold', size: 10.5, color: PALETTE.text },
  label: { font: 'Inter-SemiBold', size: 8, color: PALETTE.primary },
  marker: { font: 'Inter-SemiBold', size: 8, color: PALETTE.white },
  strong: { font: 'Inter-SemiBold', size: 9, color: PALETTE.text },
  body: { font: 'Inter-Regular', size: 9, color: PALETTE.text },
  caption: { font: 'Inter-Regular', size: 8, color: PALETTE.textSecondary },
  warning: { font: 'Inter-Regular', size: 8, color: PALETTE.warningText },
  scientific: { font: 'Lora-Italic', size: 8.5, color: PALETTE.textSecondary },
} satisfies Record<string, { font: keyof typeof fontModules; size: number; color: string }>;

const LINE_GAP = 2;

const pagesWithMarker = new WeakSet<PDFKit.PDFPage>();

export type Paragraph = [style: keyof typeof TEXT_STYLES, text: string];

export interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'center' | 'right';
}

export function registerFonts(pdf: Pdf): void {
  for (const [fontName, modulePath] of Object.entries(fontModules)) {
    pdf.registerFont(fontName, require.resolve(modulePath));
  }
}

function selectFont(pdf: Pdf, style: Paragraph[0]): Pdf {
  return pdf.font(TEXT_STYLES[style].font).fontSize(TEXT_STYLES[style].size);
}

export function measureParagraphs(pdf: Pdf, paragraphs: Paragraph[], width: number): number {
  return sumValues(
    paragraphs.map(([style, text]) =>
      selectFont(pdf, style).heightOfString(toPrintableText(text), { width, lineGap: LINE_GAP }),
    ),
  );
}

function drawText(
  pdf: Pdf,
  [style, text]: Paragraph,
  { x, y, ...options }: TextBox & PDFKit.Mixins.TextOptions,
): void {
  const printableText = toPrintableText(text);
  if (printableText.includes(UNSUPPORTED_TEXT_MARKER)) pagesWithMarker.add(pdf.page);
  selectFont(pdf, style).fillColor(TEXT_STYLES[style].color).text(printableText, x, y, options);
}

/** Returns true when `UNSUPPORTED_TEXT_MARKER` was drawn on the current page. */
export function hasUnsupportedText(pdf: Pdf): boolean {
  return pagesWithMarker.has(pdf.page);
}

/** Stacks `paragraphs` in `box` without a page break, and leaves `pdf.y` below them. */
export function drawParagraphs(pdf: Pdf, paragraphs: Paragraph[], box: TextBox): void {
  pdf.y = box.y;
  for (const paragraph of paragraphs) {
    drawText(pdf, paragraph, { ...box, y: pdf.y, height: Infinity, lineGap: LINE_GAP });
  }
}

/** Ends the text with an ellipsis when it is wider than `box`. */
export function drawSingleLine(pdf: Pdf, [style, text]: Paragraph, box: TextBox): void {
  const height = selectFont(pdf, style).currentLineHeight();
  drawText(pdf, [style, text], { ...box, height, ellipsis: true });
}
