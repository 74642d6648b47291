import Award from 'lucide-react-native/icons/award';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText, Column, RingMeter, Row, Tag } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';
import { LAND_USE_LABELS, type LandUse } from '@domain/scores/landUse';

const LAND_USE_DESCRIPTIONS: Record<LandUse, string> = {
  regenerative_agriculture: 'Farm or graze it in ways that build the soil.',
  reforestation: 'Bring native trees back to cleared ground.',
  pollinator_habitat: 'Grow flowers for bees and butterflies.',
  renewable_energy: 'Put open, sunny ground to work for solar power.',
  habitat_protection: 'Keep what is already wild here intact.',
  riparian_restoration: 'Replant the banks to keep the stream clean.',
};

export function BestUseCard({ landUse, score }: { landUse: LandUse; score: number }) {
  return (
    <View accessible style={styles.card}>
      <Svg
        width="100%"
        height={28}
        viewBox="0 0 350 28"
        preserveAspectRatio="none"
        style={styles.hills}
      >
        <Path d="M0 18Q70 4 160 16T350 2V28H0Z" fill={colors.primary} />
      </Svg>
      <Row gap="md" style={styles.content}>
        <Column flex={1} align="flex-start" gap="xs">
          <Tag tone="gold" icon={Award} label="Best use" />
          <AppText variant="title" color="textOnDark" maxFontSizeMultiplier={1}>
            {LAND_USE_LABELS[landUse]}
          </AppText>
          <AppText color="primaryTint">{LAND_USE_DESCRIPTIONS[landUse]}</AppText>
        </Column>
        <RingMeter
          fraction={score / 100}
          size={92}
          thickness={8}
          color="goldOnGreen"
          trackColor="translucentWhite"
        >
          <AppText variant="display" color="textOnDark" maxFontSizeMultiplier={1}>
            {score}
          </AppText>
          <AppText
            variant="caption"
            color="primaryTint"
            maxFontSizeMultiplier={1}
            style={styles.scale}
          >
            of 100
          </AppText>
        </RingMeter>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.primaryStrong },
  hills: { position: 'absolute', bottom: 0 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  scale: { marginTop: -spacing.sm, marginBottom: spacing.xs },
});
