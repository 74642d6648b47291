import { StyleSheet } from 'react-native';

import { AppText, Column, Touchable } from '@/components/ui';
import { UserAvatar } from '@/components/UserAvatar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentUser } from '@/hooks/useUser';
import { colors, radii, SCREEN_MARGIN, shadows, spacing } from '@/theme';
import { formatRank, type Standing } from '@domain/community/leaderboard';
import { formatCount, formatNumber } from '@domain/format/numbers';

export function OwnStandingRow({ standing: { rank, pointsToNextRank } }: { standing: Standing }) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const caption =
    pointsToNextRank === null
      ? 'In the lead'
      : `${formatCount(pointsToNextRank, 'point')} to move up`;

  return (
    <Touchable
      aria-label={`Your rank: ${formatRank(rank)}, ${formatCount(user.lifetimePoints, 'point')}. ${caption}`}
      onPress={() => navigation.navigate('PublicProfile', { userId: user.id })}
      style={styles.row}
    >
      <AppText variant="smallStrong" color="textOnDark" align="center" style={styles.rank}>
        {formatRank(rank)}
      </AppText>
      <UserAvatar user={user} />
      <Column flex={1}>
        <AppText variant="smallStrong" color="textOnDark">
          You
        </AppText>
        <AppText variant="caption" color="primaryTint">
          {caption}
        </AppText>
      </Column>
      <AppText variant="heading" color="textOnDark">
        {formatNumber(user.lifetimePoints)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  rank: { minWidth: spacing.xl },
});
