import { ErrorPanel, ScreenScroll, SkeletonRows } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Field } from '@domain/fields/field';

import { useJournalItems } from '../../hooks/useJournalItems';
import { EmptyHistory } from './EmptyHistory';
import type { HistorySelection } from './HistoryFilters';
import { HistoryList } from './HistoryList';
import { HistoryNotices } from './HistoryNotices';

interface JournalHistoryProps {
  /** With a field, the history has every member's entries; without, only the user's own. */
  field: Field | null;
  selection: HistorySelection;
  onAdd: () => void;
  onClearFilters: () => void;
}

export function JournalHistory({ field, selection, ...handlers }: JournalHistoryProps) {
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const filter = {
    ...(field ? { fieldId: field.id } : { userId, fieldId: selection.fieldId }),
    type: selection.type,
    fromDate: selection.dateRange?.fromDate,
    toDate: selection.dateRange?.toDate,
  };
  const history = useJournalItems(filter);
  const { data, error, refetch } = history.query;

  if (history.items.length > 0) {
    const isShared = history.items.some(({ record }) => record.userId !== userId);
    // The key returns the list to its top when the filter changes.
    return <HistoryList key={JSON.stringify(filter)} history={history} isAuthorShown={isShared} />;
  }
  const isUnloaded = !data && isOnline;
  if (isUnloaded && !error) return <SkeletonRows />;

  const isFiltered = Object.values(selection).some(value => value !== undefined);
  const loadedReason = isFiltered ? 'filtered' : 'no_entries';
  return (
    <ScreenScroll>
      <HistoryNotices history={history} />
      {isUnloaded ? (
        <ErrorPanel error={error} onRetry={() => void refetch()} />
      ) : (
        <EmptyHistory reason={data ? loadedReason : 'unavailable'} {...handlers} />
      )}
    </ScreenScroll>
  );
}
