import { StyleSheet } from 'react-native';

import { BadgeMedal } from '@/components/BadgeMedal';
import { AppText, Card, Column, Row, SectionHeader } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useUser';
import { spacing } from '@/theme';
import { badgeCodeSchema, BADGES } from '@domain/points/badges';

export function BadgesCard() {
  const { badges, speciesCount, storyCount } = useCurrentUser();
  // Progress shows only on a locked badge, and the field badge is locked only before the first field.
  const counts = { fieldCount: 0, speciesCount, storyCount };
  const codes = badgeCodeSchema.options;

  return (
    <Card gap="sm">
      <SectionHeader title="Badges" caption={`${badges.length} of ${codes.length} earned`} />
      <Row align="flex-start" style={styles.badges}>
        {codes.map(code => {
          const { label, counter, threshold } = BADGES[code];
          const isEarned = badges.some(badge => badge.code === code);
          return (
            <Column key={code} accessible flex={1} align="center" gap="xxs">
              <BadgeMedal code={code} isEarned={isEarned} />
              <AppText variant="captionStrong" align="center">
                {label}
              </AppText>
              <AppText variant="caption" color={isEarned ? 'primary' : 'textMuted'} align="center">
                {isEarned ? 'Earned' : `${counts[counter]} of ${threshold}`}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { marginHorizontal: -spacing.md },
});
