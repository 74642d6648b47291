import type { ReactNode } from 'react';

import { QueryBoundary, ScreenLayout, SkeletonRows } from '@/components/ui';

import { useJournalItem } from '../hooks/useJournalItem';
import type { JournalItem } from '../services/journalItems';
import { MissingRecordPanel } from './MissingRecordPanel';

interface RecordGateProps {
  recordId: string;
  children: (item: JournalItem) => ReactNode;
}

/** Renders a screen about one record, or its loading, offline, failed or deleted state. */
export function RecordGate({ recordId, children }: RecordGateProps) {
  const query = useJournalItem(recordId);
  if (query.data) return children(query.data);
  return (
    <ScreenLayout title="Journal entry">
      <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {() => <MissingRecordPanel />}
      </QueryBoundary>
    </ScreenLayout>
  );
}
