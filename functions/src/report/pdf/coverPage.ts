import { formatUtcDate } from '@domain/format/dates';
import { formatNumber } from '@domain/format/numbers';
import { formatAreaInBothUnits } from '@domain/format/units';
import { formatCoordinates } from '@domain/journal/labels';
import { countDoneActions } from '@domain/plan/plan';
import { listPhotoPairs, listSpeciesSeen } from '@domain/report/journalEvidence';
import { formatReportPeriod } from '@domain/report/reportPeriod';
import { findBestUse } from '@domain/scores/computeScores';
import { LAND_USE_LABELS } from '@domain/scores/landUse';
import { formatRegion } from '@domain/snapshots/presentation/ecoregion';
import { buildFacts } from '@domain/snapshots/presentation/snapshotSummary';

import type { ReportData } from '../readReport';
import { drawBoundary } from './boundaryDrawing';
import {
  drawPanel,
  drawTextBlock,
  getColumn,
  getContentWidth,
  GUTTER,
  PAGE_MARGIN,
  type Pdf,
} from './layout';
import { PALETTE } from './palette';
import { drawScoreOverview } from './scoreSections';
import { drawParagraphs, measureParagraphs, type Paragraph } from './text';

const WORDMARK_TOP = 34;
const TITLE_TOP = 76;
const HILLS_HEIGHT = 36;
const BOUNDARY_HEIGHT = 250;
const TOTAL_TILE_HEIGHT = 50;

function drawBanner(pdf: Pdf, { field, landData: { ecoregion }, unitSystem }: ReportData): void {
  const box = { x: PAGE_MARGIN, width: getContentWidth(pdf) };
  const details = [
    formatAreaInBothUnits(field.areaHa, unitSystem),
    ecoregion && formatRegion(ecoregion),
  ];
  const titles: Paragraph[] = [
    ['title', field.name],
    ['subtitle', details.filter(Boolean).join(' · ')],
  ];
  const bottom = TITLE_TOP + measureParagraphs(pdf, titles, box.width) + HILLS_HEIGHT;
  const right = pdf.page.width;

  pdf.rect(0, 0, right, bottom).fill(PALETTE.primary);
  pdf.circle(right - 84, bottom - 26, 20).fill(PALETTE.gold);
  pdf
    .moveTo(0, bottom - 12)
    .bezierCurveTo(
      0.35 * right,
      bottom - 34,
      0.55 * right,
      bottom + 6,
      right,
      bottom - HILLS_HEIGHT,
    )
    .lineTo(right, bottom)
    .lineTo(0, bottom)
    .fill(PALETTE.primaryStrong);
  drawParagraphs(pdf, [['wordmark', 'Wildacre']], { ...box, y: WORDMARK_TOP });
  drawParagraphs(pdf, [['subtitle', 'Field report']], {
    ...box,
    y: WORDMARK_TOP + 6,
    align: 'right',
  });
  drawParagraphs(pdf, titles, { ...box, y: TITLE_TOP });
  pdf.y = bottom + 2 * GUTTER;
}

function drawBoundaryAndFacts(pdf: Pdf, report: ReportData): void {
  const top = pdf.y;
  const factColumn = getColumn(pdf, 2, 3);
  const bestUse = findBestUse(report.scores);
  const facts = buildFacts({
    'Field center': formatCoordinates(report.field.centroid),
    Ecoregion: report.landData.ecoregion?.ecoregionName ?? null,
    'Best use': bestUse && LAND_USE_LABELS[bestUse],
    'Journal period': formatReportPeriod(report.period),
    'Prepared by': report.authorName,
    'Prepared on': `${formatUtcDate(report.createdAtMs)} (UTC)`,
  });

  const width = factColumn.x - GUTTER - PAGE_MARGIN;
  drawBoundary(pdf, report, { x: PAGE_MARGIN, y: top, width, height: BOUNDARY_HEIGHT });
  pdf.y = top;
  for (const { label, value } of facts) {
    const box = { x: factColumn.x + GUTTER, y: pdf.y + 8, width: factColumn.width - GUTTER };
    drawParagraphs(
      pdf,
      [
        ['caption', label],
        ['strong', value],
      ],
      box,
    );
  }
  pdf.y = Math.max(pdf.y, top + BOUNDARY_HEIGHT) + GUTTER;
}

function drawTotals(pdf: Pdf, { plan, records }: ReportData): void {
  const top = pdf.y;
  const totals = buildFacts({
    'Plan tasks done': plan ? `${countDoneActions(plan)} of ${plan.actions.length}` : '0',
    'Plantings and sowings': formatNumber(records.filter(record => 'speciesName' in record).length),
    'Species seen': formatNumber(listSpeciesSeen(records).length),
    'Photo points': formatNumber(listPhotoPairs(records).length),
  });
  totals.forEach(({ label, value }, index) => {
    const column = getColumn(pdf, index, totals.length);
    drawPanel(pdf, { ...column, y: top, height: TOTAL_TILE_HEIGHT }, PALETTE.primaryTint);
    drawParagraphs(
      pdf,
      [
        ['figure', value],
        ['caption', label],
      ],
      { ...column, y: top + GUTTER, align: 'center' },
    );
  });
  pdf.y = top + TOTAL_TILE_HEIGHT + GUTTER / 2;
}

export function drawCoverPage(pdf: Pdf, report: ReportData): void {
  drawBanner(pdf, report);
  drawBoundaryAndFacts(pdf, report);
  drawTotals(pdf, report);
  if (report.isTruncated) {
    const notice = `Only the newest ${formatNumber(report.records.length)} journal records of this period are included. Choose a shorter period to report the rest.`;
    drawTextBlock(pdf, [['warning', notice]]);
  }
  drawScoreOverview(pdf, report);
}
