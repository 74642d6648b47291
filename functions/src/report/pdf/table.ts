import {
  fitsOnPage,
  getContentWidth,
  GUTTER,
  PAGE_MARGIN,
  reserveHeight,
  type Pdf,
} from './layout';
import { PALETTE } from './palette';
import { drawParagraphs, measureParagraphs, type Paragraph } from './text';

const CELL_PADDING = 4;

export interface TableColumn<Row> {
  title: string;
  /** The shares of a table's columns total 1. */
  widthShare: number;
  align?: 'right';
  getCell: (row: Row) => Paragraph[];
}

interface Cell extends Pick<TableColumn<unknown>, 'widthShare' | 'align'> {
  paragraphs: Paragraph[];
}

function getTextWidth(pdf: Pdf, { widthShare, align }: Cell): number {
  return widthShare * getContentWidth(pdf) - (align === 'right' ? 0 : GUTTER);
}

function measureRow(pdf: Pdf, cells: Cell[]): number {
  const heights = cells.map(cell =>
    measureParagraphs(pdf, cell.paragraphs, getTextWidth(pdf, cell)),
  );
  return Math.max(...heights) + 1.5 * CELL_PADDING;
}

function drawRow(pdf: Pdf, cells: Cell[], height: number, ruleColor: string): void {
  const top = pdf.y;
  let x = PAGE_MARGIN;
  for (const cell of cells) {
    const box = { x, y: top + CELL_PADDING, width: getTextWidth(pdf, cell), align: cell.align };
    drawParagraphs(pdf, cell.paragraphs, box);
    x += cell.widthShare * getContentWidth(pdf);
  }
  pdf.y = top + height;
  pdf.moveTo(PAGE_MARGIN, pdf.y).lineTo(x, pdf.y).lineWidth(0.6).stroke(ruleColor);
}

/** Never splits a row, and repeats the header on each page. */
export function drawTable<Row>(pdf: Pdf, columns: TableColumn<Row>[], rows: Row[]): void {
  const header = columns.map((column): Cell => ({
    ...column,
    paragraphs: [['label', column.title]],
  }));
  const headerHeight = measureRow(pdf, header);

  rows.forEach((row, rowIndex) => {
    const cells = columns.map(column => ({ ...column, paragraphs: column.getCell(row) }));
    const rowHeight = measureRow(pdf, cells);
    if (rowIndex === 0 || !fitsOnPage(pdf, rowHeight)) {
      reserveHeight(pdf, headerHeight + rowHeight);
      drawRow(pdf, header, headerHeight, PALETTE.primaryMuted);
    }
    drawRow(pdf, cells, rowHeight, PALETTE.rule);
  });
  pdf.y += GUTTER;
}
