import { Fragment, useState } from 'react';

import { ActionButton, Card, Column, Divider, SectionHeader } from '@/components/ui';

import { useSpeciesSightings } from '../hooks/useSpeciesSightings';
import { RecordRow } from './RecordRow';

const ROW_COUNT_STEP = 5;

/** The user's sightings of one species. Renders nothing when there are none. */
export function SpeciesSightings({ scientificName }: { scientificName: string }) {
  const { items, query } = useSpeciesSightings(scientificName);
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  if (items.length === 0) return null;

  function handleShowMore() {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (query.hasNextPage && rowCount + ROW_COUNT_STEP >= items.length) void query.fetchNextPage();
  }

  return (
    <Column gap="sm">
      <SectionHeader title="Your sightings" />
      <Card padding="rows">
        {items.slice(0, rowCount).map((item, index) => (
          <Fragment key={item.record.id}>
            {index > 0 && <Divider />}
            <RecordRow item={item} isDateShown />
          </Fragment>
        ))}
        {(items.length > rowCount || query.hasNextPage) && (
          <ActionButton
            label="Show more sightings"
            variant="text"
            size="compact"
            onPress={handleShowMore}
          />
        )}
      </Card>
    </Column>
  );
}
