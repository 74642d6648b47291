import { FlashList } from '@shopify/flash-list';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  IconButton,
  QueryBoundary,
  ScreenLayout,
  ScreenScroll,
  SectionHeader,
  Sheet,
  SkeletonRows,
  usePullToRefresh,
} from '@/components/ui';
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

export function PointsHistoryScreen() {
  const { points, lifetimePoints } = useCurrentUser();
  const eventsQuery = usePointEvents();
  const refreshControl = usePullToRefresh(eventsQuery.refetch);
  const [areRulesOpen, setAreRulesOpen] = useState(false);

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
              refreshControl={refreshControl}
              onEndReached={() => void eventsQuery.fetchNextPage({ cancelRefetch: false })}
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
