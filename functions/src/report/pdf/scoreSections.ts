import type { UnitSystem } from '@domain/format/units';
import {
  describeEligibility,
  describeMissingData,
  formatScore,
  listFactorRows,
  SCORE_DISCLAIMER,
} from '@domain/scores/explainScore';
import { LAND_USE_LABELS } from '@domain/scores/landUse';
import type { SuitabilityScore } from '@domain/scores/score';

import type { ReportData } from '../readReport';
import {
  drawEmptySection,
  drawMeter,
  drawSectionHeading,
  drawTextBlock,
  getContentWidth,
  GUTTER,
  PAGE_MARGIN,
  reserveHeight,
  type Pdf,
} from './layout';
import { drawTable } from './table';
import { drawParagraphs, type Paragraph } from './text';

const ROW_HEIGHT = 21;
const LABEL_WIDTH = 130;
const SCORE_WIDTH = 84;
const FACTOR_TABLE_HEADER_HEIGHT = 60;

function hasAnyScore({ scores }: ReportData): boolean {
  return scores.some(({ score }) => score !== null);
}

export function drawScoreOverview(pdf: Pdf, report: ReportData): void {
  if (!hasAnyScore(report)) {
    drawEmptySection(pdf, 'Suitability scores', 'Not enough data to score this field yet.');
    return;
  }
  drawSectionHeading(pdf, 'Suitability scores', ROW_HEIGHT * report.scores.length);
  const width = getContentWidth(pdf);
  for (const score of report.scores) {
    const box = { x: PAGE_MARGIN, y: pdf.y, width };
    drawParagraphs(pdf, [['body', LAND_USE_LABELS[score.landUse]]], box);
    drawParagraphs(pdf, [['strong', formatScore(score)]], { ...box, align: 'right' });
    drawMeter(pdf, (score.score ?? 0) / 100, {
      x: box.x + LABEL_WIDTH,
      y: box.y + 3,
      width: width - LABEL_WIDTH - SCORE_WIDTH,
    });
    pdf.y = box.y + ROW_HEIGHT;
  }
  drawTextBlock(pdf, [['caption', SCORE_DISCLAIMER]]);
}

function drawFactorTable(pdf: Pdf, score: SuitabilityScore, unitSystem: UnitSystem): void {
  const rows = score.score === null ? [] : listFactorRows(score);
  const notes = [describeEligibility(score, unitSystem), describeMissingData(score)]
    .filter(note => note !== null)
    .map(({ title, message }): Paragraph => ['caption', `${title}. ${message}`]);

  reserveHeight(pdf, FACTOR_TABLE_HEADER_HEIGHT + ROW_HEIGHT * rows.length);
  drawTextBlock(pdf, [
    ['subheading', `${LAND_USE_LABELS[score.landUse]}: ${formatScore(score)}`],
    ...notes,
  ]);
  drawTable(
    pdf,
    [
      { title: 'Factor', widthShare: 0.25, getCell: row => [['body', row.label]] },
      {
        title: 'Measured',
        widthShare: 0.48,
        getCell: row => [['body', row.description[unitSystem]]],
      },
      {
        title: 'Rating',
        widthShare: 0.09,
        align: 'right',
        getCell: row => [['body', `${row.rating}`]],
      },
      {
        title: 'Weight',
        widthShare: 0.09,
        align: 'right',
        getCell: row => [['body', `${row.weightPercent}%`]],
      },
      {
        title: 'Adds',
        widthShare: 0.09,
        align: 'right',
        getCell: row => [['strong', `${row.points}`]],
      },
    ],
    rows,
  );
  pdf.y += GUTTER / 2;
}

export function drawScoreFactors(pdf: Pdf, report: ReportData): void {
  if (!hasAnyScore(report)) return;
  drawSectionHeading(pdf, 'How each score adds up', FACTOR_TABLE_HEADER_HEIGHT + 5 * ROW_HEIGHT);
  for (const score of report.scores) drawFactorTable(pdf, score, report.unitSystem);
}
