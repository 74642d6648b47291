import type { Frame } from '@domain/report/fitOutline';

import { PALETTE } from './palette';
import { drawParagraphs, measureParagraphs, type Paragraph, type TextBox } from './text';

/** Drawing functions start at `pdf.y` and leave it below what they drew. Lengths are in points. */
export type Pdf = PDFKit.PDFDocument;

export const PAGE_MARGIN = 48;
export const GUTTER = 10;

const CORNER_RADIUS = 8;
const HEADING_HEIGHT = 48;
const METER_HEIGHT = 6;

export function getContentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * PAGE_MARGIN;
}

/** Returns the left edge and the width of one of `columnCount` equal columns. */
export function getColumn(pdf: Pdf, columnIndex: number, columnCount: number) {
  const width = (getContentWidth(pdf) - (columnCount - 1) * GUTTER) / columnCount;
  return { x: PAGE_MARGIN + columnIndex * (width + GUTTER), width };
}

export function fitsOnPage(pdf: Pdf, height: number): boolean {
  return pdf.y + height <= pdf.page.height - PAGE_MARGIN;
}

/** Starts a new page unless `height` fits on this one. Returns the top of the reserved space. */
export function reserveHeight(pdf: Pdf, height: number): number {
  if (!fitsOnPage(pdf, height)) pdf.addPage();
  return pdf.y;
}

/** Draws `paragraphs` across the page, without a break between them. */
export function drawTextBlock(pdf: Pdf, paragraphs: Paragraph[]): void {
  const width = getContentWidth(pdf);
  const y = reserveHeight(pdf, measureParagraphs(pdf, paragraphs, width));
  drawParagraphs(pdf, paragraphs, { x: PAGE_MARGIN, y, width });
  pdf.y += GUTTER / 2;
}

/** Keeps the heading on one page with the first `contentHeight` of its section. */
export function drawSectionHeading(pdf: Pdf, title: string, contentHeight = 90): void {
  pdf.y += GUTTER;
  reserveHeight(pdf, HEADING_HEIGHT + contentHeight);
  pdf.outline.addItem(title);
  drawTextBlock(pdf, [['heading', title]]);
  // Cairo's line box already has the space that belongs under a heading.
  pdf.y -= GUTTER / 2;
}

export function drawEmptySection(pdf: Pdf, title: string, message: string): void {
  drawSectionHeading(pdf, title, 0);
  drawTextBlock(pdf, [['body', message]]);
}

export function drawPanel(pdf: Pdf, { x, y, width, height }: Frame, color = PALETTE.panel): void {
  pdf.roundedRect(x, y, width, height, CORNER_RADIUS).fill(color);
}

export function drawMeter(pdf: Pdf, fraction: number, { x, y, width }: TextBox): void {
  const radius = METER_HEIGHT / 2;
  pdf.roundedRect(x, y, width, METER_HEIGHT, radius).fill(PALETTE.rule);
  if (fraction === 0) return;
  const filledWidth = Math.max(METER_HEIGHT, fraction * width);
  pdf.roundedRect(x, y, filledWidth, METER_HEIGHT, radius).fill(PALETTE.primary);
}
