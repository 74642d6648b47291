import { buffer } from 'node:stream/consumers';

import type { ReportData } from '../readReport';
import { drawCoverPage } from './coverPage';
import { drawJournalSections } from './journalSections';
import { drawCredits, drawLandData } from './landDataSection';
import { getContentWidth, PAGE_MARGIN, type Pdf } from './layout';
import { drawPlan } from './planSection';
import { UNSUPPORTED_TEXT_MARKER } from './printableText';
import { drawScoreFactors } from './scoreSections';
import { drawSingleLine, hasUnsupportedText, registerFonts } from './text';

const PAGE_NUMBER_WIDTH = 90;
const FOOTNOTE_HEIGHT = 12;
const UNSUPPORTED_TEXT_FOOTNOTE = `${UNSUPPORTED_TEXT_MARKER} marks emoji or writing that this report can’t print. The full text is in the Wildacre app.`;

function drawPageFooters(pdf: Pdf, title: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    const box = { x: PAGE_MARGIN, y: pdf.page.height - 32, width: getContentWidth(pdf) };
    drawSingleLine(pdf, ['caption', title], { ...box, width: box.width - PAGE_NUMBER_WIDTH });
    drawSingleLine(pdf, ['caption', `Page ${pageIndex + 1} of ${pageCount}`], {
      ...box,
      align: 'right',
    });
    if (hasUnsupportedText(pdf)) {
      drawSingleLine(pdf, ['warning', UNSUPPORTED_TEXT_FOOTNOTE], {
        ...box,
        y: box.y - FOOTNOTE_HEIGHT,
      });
    }
  }
}

export async function renderReport(report: ReportData): Promise<Buffer> {
  const { default: PDFDocument } = await import('pdfkit');
  const title = `Field report: ${report.field.name}`;
  const pdf = new PDFDocument({
    size: report.unitSystem === 'metric' ? 'A4' : 'LETTER',
    margin: PAGE_MARGIN,
    bufferPages: true,
    lang: 'en',
    info: { Title: title, Author: report.authorName, Creator: 'Wildacre' },
  });
  registerFonts(pdf);

  drawCoverPage(pdf, report);
  drawLandData(pdf, report);
  drawScoreFactors(pdf, report);
  drawPlan(pdf, report);
  drawJournalSections(pdf, report);
  drawCredits(pdf, report);
  drawPageFooters(pdf, title);

  pdf.end();
  return buffer(pdf);
}
