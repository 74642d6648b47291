import { StyleSheet } from 'react-native';

import { BadgeMedal } from '@/components/BadgeMedal';
import { AppText, Card, Column, LinearMeter, Row } from '@/components/ui';
import { spacing } from '@/theme';
import { findNextSpeciesBadge } from '@domain/dex/dexListing';
import { BADGES, type BadgeCode } from '@domain/points/badges';

interface BadgeProgressCardProps {
  speciesCount: number;
  /** Defaults to the next badge. Null shows the last one, as earned. */
  badgeCode?: BadgeCode | null;
}

export function BadgeProgressCard({
  speciesCount,
  badgeCode = findNextSpeciesBadge(speciesCount),
}: BadgeProgressCardProps) {
  const code = badgeCode ?? 'species_50';
  const { label, threshold } = BADGES[code];
  const isEarned = speciesCount >= threshold;

  return (
    <Card style={styles.card}>
      <Row accessible gap="md">
        <BadgeMedal code={code} isEarned={isEarned} size={52} />
        <Column flex={1} gap="xs">
          <AppText variant="subheading">
            {isEarned ? `Badge earned: ${label}` : `Next badge: ${label}`}
          </AppText>
          <LinearMeter fraction={speciesCount / threshold} color="gold" />
          <Row justify="space-between">
            <AppText variant="caption" color="textMuted">
              {isEarned
                ? 'There’s always more to find'
                : `${threshold - speciesCount} more to find`}
            </AppText>
            {!isEarned && (
              <AppText variant="captionStrong" color="goldText">
                {speciesCount} / {threshold}
              </AppText>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingRight: spacing.lg },
});
