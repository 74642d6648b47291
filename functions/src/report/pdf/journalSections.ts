import { formatCount } from '@domain/format/numbers';
import { formatQuantity } from '@domain/journal/labels';
import type { JournalRecord, Sighting } from '@domain/journal/record';
import { formatLocalDate } from '@domain/journal/zonedTime';
import { listSpeciesSeen, type RecordGroup } from '@domain/report/journalEvidence';
import { CONSERVATION_STATUS_LABELS, isAtRisk } from '@domain/species/species';
import { getDisplayName } from '@domain/species/speciesNames';
import { formatRegionalStatus } from '@domain/species/statusLabels';

import type { ReportData } from '../readReport';
import { drawEmptySection, drawSectionHeading, drawTextBlock, type Pdf } from './layout';
import { drawPhotoPairs } from './photoSection';
import { insertBreakOpportunities } from './printableText';
import { drawTable, type TableColumn } from './table';
import type { Paragraph } from './text';

type Planting = Extract<JournalRecord, { speciesName: string }>;

function drawTableSection<Row>(pdf: Pdf, title: string, columns: TableColumn<Row>[], rows: Row[]) {
  if (rows.length === 0) {
    drawEmptySection(pdf, title, 'None recorded in this period.');
    return;
  }
  drawSectionHeading(pdf, title, 120);
  drawTable(pdf, columns, rows);
}

function buildPlantingColumns({ formatLocation }: ReportData): TableColumn<Planting>[] {
  return [
    {
      title: 'Species',
      widthShare: 0.48,
      getCell: ({ speciesName, text }) => [
        ['strong', insertBreakOpportunities(speciesName)],
        ['caption', insertBreakOpportunities(text)],
      ],
    },
    {
      title: 'Amount',
      widthShare: 0.14,
      getCell: ({ quantity }) => [
        quantity ? ['body', formatQuantity(quantity)] : ['caption', 'Not recorded'],
      ],
    },
    {
      title: 'Date',
      widthShare: 0.16,
      getCell: ({ takenAt }) => [['body', formatLocalDate(takenAt)]],
    },
    {
      title: 'Coordinates',
      widthShare: 0.22,
      align: 'right',
      getCell: record => [['body', formatLocation(record)]],
    },
  ];
}

function describeSpeciesStatus({
  regionalStatus,
  species: { conservationStatus },
}: Sighting): Paragraph[] {
  const paragraphs: Paragraph[] = [['body', formatRegionalStatus(regionalStatus)]];
  if (conservationStatus && isAtRisk(conservationStatus)) {
    paragraphs.push(['warning', CONSERVATION_STATUS_LABELS[conservationStatus]]);
  }
  return paragraphs;
}

function buildSpeciesColumns({ formatLocation }: ReportData): TableColumn<RecordGroup<Sighting>>[] {
  return [
    {
      title: 'Species',
      widthShare: 0.34,
      getCell: ({ last: { species } }) => [
        ['strong', getDisplayName(species)],
        ['scientific', species.scientificName],
      ],
    },
    { title: 'Status', widthShare: 0.28, getCell: ({ last }) => describeSpeciesStatus(last) },
    {
      title: 'Last seen',
      widthShare: 0.16,
      getCell: ({ last, count }) => [
        ['body', formatLocalDate(last.takenAt)],
        ['caption', formatCount(count, 'sighting')],
      ],
    },
    {
      title: 'Coordinates',
      widthShare: 0.22,
      align: 'right',
      getCell: ({ last }) => [['body', formatLocation(last)]],
    },
  ];
}

export function drawJournalSections(pdf: Pdf, report: ReportData): void {
  if (report.records.length === 0) {
    drawEmptySection(
      pdf,
      'Journal',
      'No plantings, cover crops, sightings or photos in this period.',
    );
    return;
  }
  const plantings = report.records.filter(record => 'speciesName' in record);
  const plantingColumns = buildPlantingColumns(report);
  const speciesSeen = listSpeciesSeen(report.records);

  drawTableSection(
    pdf,
    'Plantings',
    plantingColumns,
    plantings.filter(({ type }) => type === 'planting'),
  );
  drawTableSection(
    pdf,
    'Cover crops',
    plantingColumns,
    plantings.filter(({ type }) => type === 'cover_crop'),
  );
  drawTableSection(pdf, 'Species seen', buildSpeciesColumns(report), speciesSeen);
  if (speciesSeen.length > 0) {
    const note =
      'Each species was suggested by AI and confirmed by the observer. Locations of at-risk species are withheld to protect them.';
    drawTextBlock(pdf, [['caption', note]]);
  }
  drawPhotoPairs(pdf, report);
}
