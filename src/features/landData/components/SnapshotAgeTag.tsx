import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Row, Tag } from '@/components/ui';
import { useNowMs } from '@/hooks/useNowMs';
import { formatAge } from '@domain/format/dates';
import type { Snapshot } from '@domain/snapshots/snapshot';

/** Marks a value that could not be refreshed. */
export function SnapshotAgeTag({ snapshot, isOnline }: { snapshot: Snapshot; isOnline: boolean }) {
  const age = formatAge(snapshot.payloadFetchedAtMs ?? snapshot.fetchedAtMs, useNowMs());
  return (
    <Row>
      <Tag
        tone="amber"
        icon={isOnline ? Clock : CloudOff}
        label={isOnline ? `Last loaded ${age}` : `Offline · saved ${age}`}
      />
    </Row>
  );
}
