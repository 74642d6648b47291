import { useEffect, type ReactNode } from 'react';

import { useJournalItems } from '@/features/journal/hooks/useJournalItems';
import type { JournalItem } from '@/features/journal/services/journalItems';
import { useAccount } from '@/hooks/useAccount';
import { useField } from '@/hooks/useFields';

import { SeriesComparison } from './SeriesComparison';

interface PhotoSeriesProps {
  item: JournalItem;
  seriesId: string;
  /** Rendered while `item` is the only photo of its series. */
  fallback: ReactNode;
}

/** In a field, a series includes the photos of every member. */
export function PhotoSeries({ item, seriesId, fallback }: PhotoSeriesProps) {
  const { userId } = useAccount();
  const field = useField(item.record.fieldId);
  const { items, query } = useJournalItems(
    field ? { fieldId: field.id, seriesId } : { userId, seriesId },
  );
  const otherItems = items.filter(({ record }) => record.id !== item.record.id);

  // The earliest photo is on the last page.
  const { fetchNextPage } = query;
  const canFetchNextPage = query.hasNextPage && query.isSuccess && query.fetchStatus === 'idle';
  useEffect(() => {
    if (canFetchNextPage) void fetchNextPage();
  }, [canFetchNextPage, fetchNextPage]);

  return otherItems.length > 0 ? (
    <SeriesComparison item={item} otherItems={otherItems} />
  ) : (
    fallback
  );
}
