import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Landscape } from '@/components/landscape/Landscape';
import { AppText, Card, Column, Divider, Row } from '@/components/ui';
import { UserAvatar } from '@/components/UserAvatar';
import { colors, radii, spacing } from '@/theme';
import type { User } from '@domain/accounts/user';
import { formatNumber } from '@domain/format/numbers';

const AVATAR_SIZE = 76;
const MAX_SHORT_NAME_LENGTH = 30;

function Statistic({ label, value }: { label: string; value: number }) {
  return (
    <Column accessible flex={1} align="center">
      <AppText variant="title">{formatNumber(value)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Column>
  );
}

export function PublicProfileCard({ user, children }: { user: User; children: ReactNode }) {
  const isShortName = user.displayName.length <= MAX_SHORT_NAME_LENGTH;
  return (
    <Card padding="none">
      <Landscape seed={user.createdAtMs} style={styles.banner} />
      <Column gap="md" style={styles.body}>
        <Column>
          <View style={styles.avatarRing}>
            <UserAvatar user={user} size={AVATAR_SIZE} />
          </View>
          <AppText variant={isShortName ? 'title' : 'heading'} role="heading" align="center">
            {user.displayName}
          </AppText>
          <AppText color="textSecondary" align="center">
            @{user.handle} · {user.region}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            Joined {format(user.createdAtMs, 'MMMM yyyy')}
          </AppText>
        </Column>
        <Divider />
        <Row>
          <Statistic label="Points" value={user.lifetimePoints} />
          <Statistic label="Species" value={user.speciesCount} />
          <Statistic label={user.storyCount === 1 ? 'Story' : 'Stories'} value={user.storyCount} />
        </Row>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { aspectRatio: 1.8 },
  body: { padding: spacing.lg, paddingTop: 0 },
  avatarRing: {
    alignSelf: 'center',
    marginTop: -AVATAR_SIZE * 0.6,
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
