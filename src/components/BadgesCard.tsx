import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import type { User } from '@domain/accounts/user';
import { badgeCodeSchema, BADGES } from '@domain/points/badges';

import { BadgeMedal } from './BadgeMedal';
import { AppText, Card, Column, Row, SectionHeader } from './ui';

export function BadgesCard({ user: { badges, speciesCount, storyCount } }: { user: User }) {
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
              <AppText variant="captionStrong" align="center" maxFontSizeMultiplier={1.15}>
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
