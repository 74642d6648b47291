import * as logger from 'firebase-functions/logger';

import { formatCount } from '@domain/format/numbers';
import { getSpeciesName } from '@domain/journal/labels';
import { formatPhotoInterval } from '@domain/journal/photoPoint';
import { formatLocalDate } from '@domain/journal/zonedTime';
import type { Frame } from '@domain/report/fitOutline';
import { listPhotoPairs } from '@domain/report/journalEvidence';

import type { LoadedPhoto, PhotoPair } from '../loadPhotoPairs';
import type { ReportData } from '../readReport';
import {
  drawEmptySection,
  drawPanel,
  drawSectionHeading,
  drawTextBlock,
  getColumn,
  GUTTER,
  reserveHeight,
  type Pdf,
} from './layout';
import { drawParagraphs, measureParagraphs, type Paragraph } from './text';

const TITLE = 'Before and after';
const PHOTO_HEIGHT = 220;
const PAIR_TITLE_HEIGHT = 24;
const MAX_PAIR_TEXT_HEIGHT = 160;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8]);

/** Returns false when `photo` is missing or is not a readable JPEG. */
function embedPhoto(pdf: Pdf, { record, bytes }: LoadedPhoto, frame: Frame): boolean {
  // pdfkit also accepts PNG, which it decodes without a size limit.
  if (!bytes?.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) return false;
  try {
    pdf.image(bytes, frame.x, frame.y, {
      fit: [frame.width, frame.height],
      align: 'center',
      valign: 'center',
    });
    return true;
  } catch (error) {
    logger.warn(`Failed to embed media/${record.media.id} in a report`, error);
    return false;
  }
}

function drawPhoto(pdf: Pdf, photo: LoadedPhoto, frame: Frame): void {
  drawPanel(pdf, frame);
  if (embedPhoto(pdf, photo, frame)) return;
  drawParagraphs(pdf, [['warning', 'This photo couldn’t be read and was left out.']], {
    ...frame,
    y: frame.y + frame.height / 2,
    align: 'center',
  });
}

function drawPair(pdf: Pdf, { before, after }: PhotoPair, title: string, report: ReportData): void {
  const sides = [before, after].map((photo, columnIndex) => {
    const { record } = photo;
    const caption: Paragraph[] = [
      ['strong', `${photo === before ? 'Before' : 'After'} · ${formatLocalDate(record.takenAt)}`],
      ['caption', report.formatLocation(record)],
      // The note of a sighting can locate an at-risk species.
      ['caption', getSpeciesName(record) ?? record.text],
    ];
    return { photo, caption, column: getColumn(pdf, columnIndex, 2) };
  });
  const captionHeights = sides.map(({ caption, column }) =>
    measureParagraphs(pdf, caption, column.width),
  );
  const height = PHOTO_HEIGHT + GUTTER / 2 + Math.max(...captionHeights);
  const interval = formatPhotoInterval(before.record.takenAtMs, after.record.takenAtMs);

  reserveHeight(pdf, PAIR_TITLE_HEIGHT + height);
  drawTextBlock(pdf, [['subheading', `${title} · ${interval}`]]);
  const top = pdf.y;
  for (const { photo, caption, column } of sides) {
    drawPhoto(pdf, photo, { ...column, y: top, height: PHOTO_HEIGHT });
    drawParagraphs(pdf, caption, { ...column, y: top + PHOTO_HEIGHT + GUTTER / 2 });
  }
  pdf.y = top + height + GUTTER;
}

export function drawPhotoPairs(pdf: Pdf, report: ReportData): void {
  const pairCount = listPhotoPairs(report.records).length;
  if (pairCount === 0) {
    drawEmptySection(pdf, TITLE, 'No photo point has two photos in this period.');
    return;
  }
  drawSectionHeading(pdf, TITLE, PHOTO_HEIGHT + MAX_PAIR_TEXT_HEIGHT);
  const omittedCount = pairCount - report.photoPairs.length;
  if (omittedCount > 0) {
    const notice = `${formatCount(omittedCount, 'photo pair was', 'photo pairs were')} left out to keep this file small enough to send.`;
    drawTextBlock(pdf, [['warning', notice]]);
  }
  report.photoPairs.forEach((pair, index) =>
    drawPair(pdf, pair, `Photo point ${index + 1}`, report),
  );
}
