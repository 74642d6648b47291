import { formatUtcDate } from '@domain/format/dates';
import { sumValues } from '@domain/math';
import { listCaveats } from '@domain/snapshots/caveats';
import { listSnapshotCredits } from '@domain/snapshots/credits';
import { SNAPSHOT_KIND_TITLES, SNAPSHOT_KINDS } from '@domain/snapshots/kinds';
import type { SnapshotKind } from '@domain/snapshots/payloads';
import type { Fact } from '@domain/snapshots/presentation/snapshotSummary';
import { formatHeadline, formatSnapshotDate, summarizePayload } from '@domain/snapshots/summary';

import type { ReportData } from '../readReport';
import {
  drawEmptySection,
  drawPanel,
  drawSectionHeading,
  getColumn,
  GUTTER,
  reserveHeight,
  type Pdf,
} from './layout';
import { PALETTE } from './palette';
import { drawTable } from './table';
import { drawParagraphs, measureParagraphs, type Paragraph } from './text';

const COLUMN_COUNT = 2;
const CARD_PADDING = 11;
const BLOCK_GAP = 5;
const FACT_VALUE_SHARE = 0.65;
const CREDIT_ROW_HEIGHT = 34;

interface Card {
  summary: Paragraph[];
  facts: Fact[];
  footer: Paragraph[];
}

function buildCard(kind: SnapshotKind, { snapshots, landData, unitSystem }: ReportData): Card {
  const snapshot = snapshots.find(candidate => candidate.kind === kind);
  const summary: Paragraph[] = [['label', SNAPSHOT_KIND_TITLES[kind]]];
  if (!snapshot?.payload) {
    summary.push(['body', snapshot?.status === 'unavailable' ? 'Not covered here' : 'Not loaded']);
    return { summary, facts: [], footer: [['caption', snapshot?.source ?? '']] };
  }

  const payloadSummary = summarizePayload(kind, snapshot.payload, unitSystem);
  const warnings = listCaveats(snapshot, landData);
  if (snapshot.status === 'failed') {
    warnings.push(`An earlier value: the update on ${formatUtcDate(snapshot.fetchedAtMs)} failed.`);
  }
  summary.push(['figure', formatHeadline(payloadSummary)], ['body', payloadSummary.sentence]);
  summary.push(...warnings.map((warning): Paragraph => ['warning', warning]));
  return {
    summary,
    facts: payloadSummary.facts,
    footer: [['caption', `${snapshot.source} · ${formatSnapshotDate(snapshot)}`]],
  };
}

function measureCard(pdf: Pdf, { summary, facts, footer }: Card): number {
  const width = getColumn(pdf, 0, COLUMN_COUNT).width - 2 * CARD_PADDING;
  const factValues = facts.map(({ value }): Paragraph => ['strong', value]);
  return sumValues([
    measureParagraphs(pdf, [...summary, ...footer], width),
    measureParagraphs(pdf, factValues, FACT_VALUE_SHARE * width),
    2 * CARD_PADDING + 2 * BLOCK_GAP,
  ]);
}

function drawCard(pdf: Pdf, card: Card, columnIndex: number, top: number, height: number): void {
  const column = getColumn(pdf, columnIndex, COLUMN_COUNT);
  const x = column.x + CARD_PADDING;
  const width = column.width - 2 * CARD_PADDING;
  const valueWidth = FACT_VALUE_SHARE * width;

  drawPanel(pdf, { ...column, y: top, height });
  drawParagraphs(pdf, card.summary, { x, y: top + CARD_PADDING, width });
  pdf.y += BLOCK_GAP;
  for (const { label, value } of card.facts) {
    const y = pdf.y;
    drawParagraphs(pdf, [['caption', label]], { x, y: y + 1, width });
    drawParagraphs(pdf, [['strong', value]], {
      x: x + width - valueWidth,
      y,
      width: valueWidth,
      align: 'right',
    });
  }
  const ruleY = top + height - CARD_PADDING - measureParagraphs(pdf, card.footer, width);
  pdf
    .moveTo(x, ruleY)
    .lineTo(x + width, ruleY)
    .lineWidth(0.6)
    .stroke(PALETTE.rule);
  drawParagraphs(pdf, card.footer, { x, y: ruleY + BLOCK_GAP, width });
}

export function drawLandData(pdf: Pdf, report: ReportData): void {
  if (report.snapshots.length === 0) {
    drawEmptySection(pdf, 'Land data', 'No land data has been loaded for this field yet.');
    return;
  }
  drawSectionHeading(pdf, 'Land data', 240);
  const cards = SNAPSHOT_KINDS.map(kind => buildCard(kind, report));
  for (let firstIndex = 0; firstIndex < cards.length; firstIndex += COLUMN_COUNT) {
    const rowCards = cards.slice(firstIndex, firstIndex + COLUMN_COUNT);
    const height = Math.max(...rowCards.map(card => measureCard(pdf, card)));
    const top = reserveHeight(pdf, height);
    rowCards.forEach((card, columnIndex) => drawCard(pdf, card, columnIndex, top, height));
    pdf.y = top + height + GUTTER;
  }
}

export function drawCredits(pdf: Pdf, { snapshots }: ReportData): void {
  const credits = new Set(snapshots.filter(({ payload }) => payload).flatMap(listSnapshotCredits));
  if (credits.size === 0) return;
  drawSectionHeading(pdf, 'Data credits', CREDIT_ROW_HEIGHT * credits.size);
  drawTable(
    pdf,
    [
      { title: 'Source', widthShare: 0.32, getCell: ({ name }) => [['body', name]] },
      {
        title: 'Credit',
        widthShare: 0.68,
        getCell: ({ attribution, url }) => [
          ['caption', attribution],
          ['caption', url],
        ],
      },
    ],
    [...credits],
  );
}
