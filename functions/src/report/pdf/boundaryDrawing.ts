import { tickStep } from 'd3-array';

import { formatElevation, METERS_PER_FOOT, type UnitSystem } from '@domain/format/units';
import { decodePolygon } from '@domain/geo/polygonEncoding';
import { fitOutline, type Frame } from '@domain/report/fitOutline';

import type { ReportData } from '../readReport';
import { drawPanel, type Pdf } from './layout';
import { PALETTE } from './palette';
import { drawParagraphs } from './text';

const OUTLINE_INSET = 34;
const LEGEND_INSET = 16;
const TARGET_SCALE_BAR_WIDTH = 60;

function drawScaleBar(
  pdf: Pdf,
  frame: Frame,
  metersPerPoint: number,
  unitSystem: UnitSystem,
): void {
  const metersPerUnit = unitSystem === 'metric' ? 1 : METERS_PER_FOOT;
  const targetLength = (TARGET_SCALE_BAR_WIDTH * metersPerPoint) / metersPerUnit;
  const lengthMeters = tickStep(0, targetLength, 1) * metersPerUnit;
  const width = lengthMeters / metersPerPoint;
  const x = frame.x + LEGEND_INSET;
  const y = frame.y + frame.height - LEGEND_INSET;

  pdf
    .path(`M${x} ${y - 4}v4h${width}v-4`)
    .lineWidth(1)
    .stroke(PALETTE.textSecondary);
  drawParagraphs(pdf, [['caption', formatElevation(lengthMeters, unitSystem)]], {
    x: x + width + 6,
    y: y - 7,
    width: TARGET_SCALE_BAR_WIDTH,
  });
}

function drawNorthArrow(pdf: Pdf, frame: Frame): void {
  const x = frame.x + frame.width - LEGEND_INSET;
  const y = frame.y + LEGEND_INSET;
  pdf.path(`M${x} ${y - 4}l5 14l-5 -3l-5 3Z`).fill(PALETTE.textSecondary);
  drawParagraphs(pdf, [['caption', 'N']], { x: x - 10, y: y + 12, width: 20, align: 'center' });
}

/** Draws the outline alone, because Mapbox's terms forbid storing its imagery. */
export function drawBoundary(pdf: Pdf, { field, unitSystem }: ReportData, frame: Frame): void {
  const { pathData, metersPerUnit } = fitOutline(decodePolygon(field.encodedOutline), {
    x: frame.x + OUTLINE_INSET,
    y: frame.y + OUTLINE_INSET,
    width: frame.width - 2 * OUTLINE_INSET,
    height: frame.height - 2 * OUTLINE_INSET,
  });
  drawPanel(pdf, frame);
  pdf
    .path(pathData)
    .lineWidth(1.8)
    .lineJoin('round')
    .fillAndStroke(PALETTE.primaryMuted, PALETTE.primaryStrong, 'even-odd');
  drawScaleBar(pdf, frame, metersPerUnit, unitSystem);
  drawNorthArrow(pdf, frame);
}
