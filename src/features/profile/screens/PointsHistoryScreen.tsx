import { FlashList } from '@shopify/flash-list';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  ActionButton,
  AppText,
  Card,
  Column,
  ErrorNotice,
  IconButton,
  QueryBoundary,
  ScreenLayout,
  ScreenScroll,
  SectionHeader,
  Sheet,
  SkeletonRows,
  usePullToRefresh,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCurrentUser } from '@/hooks/useUser';
import { SCREEN_MARGIN, spacing } from '@/theme';
import { formatDate } from '@domain/format/dates';
import { formatNumber } from '@domain/format/numbers';
import type { PointEvent } from '@domain/points/points';

import { EarningRules } from '../components/EarningRules';
import { PointEventRow } from '../components/PointEventRow';
import { usePointEvents } from '../hooks/usePointEvents';

function renderEvent({ item }: { item: PointEvent }) {
  return (
    <Card padding="rows" style={styles.event}>
      <PointEventRow
        reason={item.reason}
        amount={item.amount}
        subtitle={formatDate(item.createdAtMs)}
      />
    </Card>
  );
}

function NextPageFooter({ query }: { query: ReturnType<typeof usePointEvents> }) {
  const isOnline = useIsOnline();
  if (!query.hasNextPage) return null;
  return (
    <Column gap="sm">
      <ErrorNotice error={isOnline ? query.error : null} />
      <ActionButton
        label={isOnline ? 'Load older points' : 'Reconnect to load older points'}
        variant="text"
        isDisabled={!isOnline}
        isLoading={query.isFetching}
        onPress={() => void query.fetchNextPage()}
      />
    </Column>
  );
}

export function PointsHistoryScreen() {
  const { points, lifetimePoints } = useCurrentUser();
  const eventsQuery = usePointEvents();
  const refreshControl = usePullToRefresh(eventsQuery.refetch);
  const [areRulesOpen, setAreRulesOpen] = useState(false);

  function handleEndReached() {
    if (eventsQuery.hasNextPage && !eventsQuery.isFetching) void eventsQuery.fetchNextPage();
  }

  return (
    <ScreenLayout
      title="Points history"
      subtitle={`${formatNumber(points)} to spend · ${formatNumber(lifetimePoints)} earned in all`}
      actions={
        <IconButton
          icon={Info}
          label="How to earn points"
          variant="onDark"
          onPress={() => setAreRulesOpen(true)}
        />
      }
    >
      <QueryBoundary query={eventsQuery} skeleton={<SkeletonRows />}>
        {events =>
          events.length > 0 ? (
            <FlashList
              data={events}
              keyExtractor={event => event.id}
              renderItem={renderEvent}
              ListFooterComponent={<NextPageFooter query={eventsQuery} />}
              refreshControl={refreshControl}
              onEndReached={handleEndReached}
              contentContainerStyle={styles.list}
            />
          ) : (
            <ScreenScroll>
              <SectionHeader title="No points yet" />
              <AppText color="textSecondary">Here is how to earn your first ones.</AppText>
              <Card padding="rows">
                <EarningRules />
              </Card>
            </ScreenScroll>
          )
        }
      </QueryBoundary>
      {areRulesOpen && (
        <Sheet title="How to earn points" onClose={() => setAreRulesOpen(false)}>
          <EarningRules />
        </Sheet>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.lg },
  event: { marginBottom: spacing.sm },
});
