import { AppText, Card, Column, Divider, Row } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { formatNumber } from '@domain/format/numbers';
import { formatLength } from '@domain/format/units';
import type { PayloadByKind } from '@domain/snapshots/payloads';
import { NEARBY_SPECIES_RADIUS_METERS, RECORD_WINDOW_YEARS } from '@domain/species/nearbySpecies';

export function FieldSpeciesSummary({ summary }: { summary: PayloadByKind['occurrences'] }) {
  const radius = formatLength(NEARBY_SPECIES_RADIUS_METERS, useUnitSystem());
  const atRiskCount = summary.atRiskSpecies.length;
  const figures = [
    { label: 'Species', count: summary.speciesCount, color: 'text' },
    { label: 'At risk', count: atRiskCount, color: atRiskCount > 0 ? 'redText' : 'text' },
    { label: 'Records', count: summary.recordCount, color: 'text' },
  ] as const;

  return (
    <Card gap="md">
      <Row wrap justify="space-around" gap="md">
        {figures.map(({ label, count, color }) => (
          <Column key={label} accessible align="center">
            <AppText variant="title" color={color}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
      <Divider />
      <AppText color="textSecondary">
        Reported to GBIF within {radius} of the boundary in the last {RECORD_WINDOW_YEARS} years,
        not necessarily on the field itself. Rare or locally protected species can be present
        without being flagged here.
      </AppText>
    </Card>
  );
}
