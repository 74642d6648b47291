import { StyleSheet } from 'react-native';

import { ShareBar } from '@/components/charts';
import { AppText, Column, LinearMeter, Row } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { chartColors, spacing } from '@/theme';
import { formatNumber, formatShare } from '@domain/format/numbers';
import { formatArea } from '@domain/format/units';
import type { PayloadByKind } from '@domain/snapshots/payloads';
import type { Fact } from '@domain/snapshots/presentation/snapshotSummary';
import {
  describePh,
  DRAINAGE_CLASS_LABELS,
  TEXTURE_CLASS_LABELS,
} from '@domain/snapshots/presentation/soil';

import { RowSection } from '../components/DetailSection';
import { FactTiles } from '../components/FactTiles';
import type { KindViews, PayloadProps } from './kindViews';

function SoilGraphic({ payload: { texture, ph, organicMatterPercent } }: PayloadProps<'soil'>) {
  const facts: Fact[] = [];
  if (ph !== null) facts.push({ label: describePh(ph), value: `pH ${formatNumber(ph, 1)}` });
  if (organicMatterPercent !== null) {
    facts.push({ label: 'Organic matter', value: `${formatNumber(organicMatterPercent, 1)}%` });
  }
  return (
    <>
      {texture && (
        <ShareBar
          segments={[
            { label: 'Sand', share: texture.sandPercent / 100, color: chartColors.sand },
            { label: 'Silt', share: texture.siltPercent / 100, color: chartColors.silt },
            { label: 'Clay', share: texture.clayPercent / 100, color: chartColors.clay },
          ]}
        />
      )}
      <FactTiles facts={facts} />
    </>
  );
}

function describeUnit(unit: PayloadByKind['soil']['units'][number]): string {
  const { texture, ph, organicMatterPercent, drainageClass } = unit;
  const properties = [
    texture && TEXTURE_CLASS_LABELS[texture.textureClass],
    ph !== null && `pH ${formatNumber(ph, 1)}`,
    organicMatterPercent !== null && `${formatNumber(organicMatterPercent, 1)}% organic matter`,
    drainageClass && DRAINAGE_CLASS_LABELS[drainageClass],
  ];
  return properties.filter(Boolean).join(' · ') || 'No soil measurements';
}

function SoilUnits({ payload, field }: PayloadProps<'soil'>) {
  const unitSystem = useUnitSystem();
  return (
    <RowSection title="Soils in this field">
      {payload.units.map(unit => (
        <Column key={unit.id} accessible gap="xs" style={styles.unit}>
          <AppText variant="smallStrong">{unit.name}</AppText>
          <Row gap="md">
            <Column flex={1}>
              <LinearMeter fraction={unit.share} color="gold" trackColor="page" />
            </Column>
            <AppText variant="captionStrong" align="right" style={styles.unitShare}>
              {formatShare(unit.share)} · {formatArea(unit.share * field.areaHa, unitSystem)}
            </AppText>
          </Row>
          <AppText variant="caption" color="textSecondary">
            {describeUnit(unit)}
          </AppText>
        </Column>
      ))}
    </RowSection>
  );
}

export const SOIL_VIEWS: KindViews<'soil'> = {
  CardGraphic: SoilGraphic,
  DetailGraphic: SoilGraphic,
  Sections: SoilUnits,
};

const styles = StyleSheet.create({
  unit: { paddingVertical: spacing.md },
  unitShare: { minWidth: 92 },
});
