import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  Column,
  QueryBoundary,
  Row,
  SkeletonRows,
  usePullToRefresh,
} from '@/components/ui';
import { SCREEN_MARGIN, spacing } from '@/theme';
import type { RankedUser } from '@domain/community/leaderboard';
import { formatCount, formatNumber } from '@domain/format/numbers';

import { useLeaderboard } from '../hooks/useLeaderboard';
import { CardSegment } from './CardSegment';
import { FindFriendsButton } from './FindFriendsButton';
import { OwnStandingRow } from './OwnStandingRow';
import { Podium, PODIUM_SIZE } from './Podium';
import { UserRow } from './UserRow';

function RankRow({ entry: { rank, user } }: { entry: RankedUser }) {
  return (
    <Row gap="md">
      <AppText variant="smallStrong" align="center" aria-label={`Rank ${rank}`} style={styles.rank}>
        {rank}
      </AppText>
      <Column flex={1}>
        <UserRow user={user} subtitle={user.region} />
      </Column>
      <AppText variant="heading" aria-label={formatCount(user.lifetimePoints, 'point')}>
        {formatNumber(user.lifetimePoints)}
      </AppText>
    </Row>
  );
}

function FindFriendsCard() {
  return (
    <Card gap="md">
      <AppText color="textSecondary" align="center">
        There’s room for more. Add friends to see how your season compares.
      </AppText>
      <FindFriendsButton variant="outline" />
    </Card>
  );
}

function LeaderboardSkeleton() {
  return (
    <View style={styles.skeleton}>
      <View style={styles.emptyPodium}>
        <Podium entries={[]} />
      </View>
      <SkeletonRows rowCount={4} />
    </View>
  );
}

/** Ranks the user among `friendIds`, or among everyone when it is null. */
export function LeaderboardList({ friendIds }: { friendIds: readonly string[] | null }) {
  const leaderboardQuery = useLeaderboard(friendIds);
  const refreshControl = usePullToRefresh(leaderboardQuery.refetch);

  return (
    <QueryBoundary
      query={leaderboardQuery}
      skeleton={<LeaderboardSkeleton />}
      offlineMessage="Reconnect to see the leaderboard."
    >
      {({ entries, standing }) => (
        <>
          <FlashList
            data={entries.slice(PODIUM_SIZE)}
            keyExtractor={entry => entry.user.id}
            renderItem={({ item, index }) => (
              <CardSegment index={index} rowCount={entries.length - PODIUM_SIZE}>
                <RankRow entry={item} />
              </CardSegment>
            )}
            ListHeaderComponent={<Podium entries={entries} />}
            ListEmptyComponent={FindFriendsCard}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          />
          <OwnStandingRow standing={standing} />
        </>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
  skeleton: { flex: 1, overflow: 'hidden' },
  emptyPodium: { marginTop: 120, marginHorizontal: SCREEN_MARGIN, marginBottom: -spacing.lg },
  rank: { minWidth: spacing.xl },
});
