import { BadgeMedal } from '@/components/BadgeMedal';
import { AppText, Card, Column, Row, SectionHeader } from '@/components/ui';
import type { User } from '@domain/accounts/user';
import { badgeCodeSchema, BADGES } from '@domain/points/badges';

export function EarnedBadges({ badges }: Pick<User, 'badges'>) {
  const codes = badgeCodeSchema.options;
  return (
    <Card gap="md">
      <SectionHeader title="Badges" caption={`${badges.length} of ${codes.length} earned`} />
      <Row align="flex-start">
        {codes.map(code => {
          const isEarned = badges.some(badge => badge.code === code);
          const { label } = BADGES[code];
          return (
            <Column
              key={code}
              accessible
              aria-label={`${label}, ${isEarned ? 'earned' : 'not earned'}`}
              gap="xs"
              align="center"
              flex={1}
            >
              <BadgeMedal code={code} isEarned={isEarned} size={56} />
              <AppText
                variant="captionMedium"
                color={isEarned ? 'text' : 'textMuted'}
                align="center"
              >
                {label}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}
