import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  AppText,
  Divider,
  ErrorNotice,
  Column,
  Row,
  usePullToRefresh,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNowMs } from '@/hooks/useNowMs';
import { colors, radii, SCREEN_MARGIN, spacing } from '@/theme';
import { formatDayHeading } from '@domain/journal/dateRanges';
import { getLocalDate } from '@domain/journal/zonedTime';

import type { JournalItems } from '../../hooks/useJournalItems';
import { useJournalOutbox } from '../../hooks/useJournalOutbox';
import type { JournalItem } from '../../services/journalItems';
import { RecordRow } from '../RecordRow';
import { HistoryNotices } from './HistoryNotices';

// Otherwise the list holds its scroll position, and a new entry stays out of sight above it.
const SCROLL_ANCHORING = { disabled: true };

function groupByDay(items: JournalItem[]) {
  const dates = items.map(({ record }) => getLocalDate(record.takenAt));
  return items.map((item, index) => ({
    item,
    isFirstOfDay: dates[index] !== dates[index - 1],
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
}

function DayHeading({ takenAt }: { takenAt: string }) {
  const { title, caption } = formatDayHeading(getLocalDate(takenAt), useNowMs());
  return (
    <Row gap="sm" align="baseline" style={styles.heading}>
      <AppText variant="subheading" role="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
    </Row>
  );
}

function HistoryFooter({ query }: Pick<JournalItems, 'query'>) {
  const isOnline = useIsOnline();
  if (query.data && !query.hasNextPage) return null;
  return (
    <Column gap="sm" style={styles.footer}>
      <ErrorNotice error={isOnline ? query.error : null} />
      {isOnline ? (
        <ActionButton
          label="Load older entries"
          variant="text"
          isLoading={query.isFetching}
          onPress={() => void (query.data ? query.fetchNextPage() : query.refetch())}
        />
      ) : (
        <AppText variant="caption" color="textMuted" align="center">
          Any other entries will load when you reconnect.
        </AppText>
      )}
    </Column>
  );
}

export function HistoryList({
  history,
  isAuthorShown,
}: {
  history: JournalItems;
  isAuthorShown: boolean;
}) {
  const { items, query } = history;
  const outbox = useJournalOutbox();
  const refreshControl = usePullToRefresh(() => {
    void outbox.flush();
    return query.refetch();
  });

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={groupByDay(items)}
      keyExtractor={row => row.item.record.id}
      getItemType={row => row.item.record.type}
      renderItem={({ item: { item, isFirstOfDay, isLastOfDay } }) => (
        <View>
          {isFirstOfDay && <DayHeading takenAt={item.record.takenAt} />}
          <View
            style={[styles.row, isFirstOfDay && styles.firstRow, isLastOfDay && styles.lastRow]}
          >
            {!isFirstOfDay && <Divider />}
            <RecordRow item={item} isAuthorShown={isAuthorShown} />
          </View>
        </View>
      )}
      ListHeaderComponent={<HistoryNotices history={history} />}
      ListFooterComponent={<HistoryFooter query={query} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={handleEndReached}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xxl },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { paddingHorizontal: spacing.md, backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  footer: { paddingTop: spacing.lg },
});
