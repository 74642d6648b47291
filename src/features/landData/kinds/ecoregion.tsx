import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { radii, spacing } from '@/theme';
import { BIOME_LABELS } from '@domain/snapshots/biome';
import { summarizeEcoregion } from '@domain/snapshots/presentation/ecoregion';

import { FactSection } from '../components/DetailSection';
import { BiomeIllustration } from './BiomeIllustration';
import type { KindViews, PayloadProps } from './kindViews';

function BiomeBanner({ payload: { biome } }: PayloadProps<'ecoregion'>) {
  return (
    <View style={styles.banner}>
      <BiomeIllustration biome={biome} />
      <Tag tone="light" label={BIOME_LABELS[biome]} style={styles.tag} />
    </View>
  );
}

function EcoregionFacts({ payload }: PayloadProps<'ecoregion'>) {
  return <FactSection facts={summarizeEcoregion(payload, useUnitSystem()).facts} />;
}

export const ECOREGION_VIEWS: KindViews<'ecoregion'> = {
  CardGraphic: BiomeBanner,
  DetailGraphic: BiomeBanner,
  Sections: EcoregionFacts,
};

const styles = StyleSheet.create({
  banner: { height: 132, borderRadius: radii.control, overflow: 'hidden' },
  tag: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
