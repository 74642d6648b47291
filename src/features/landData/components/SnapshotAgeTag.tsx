import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';

import { Row, Tag } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNowMs } from '@/hooks/useNowMs';
import { formatAge } from '@domain/format/dates';

import type { SnapshotState } from '../hooks/useSnapshotRefresh';

/** The age of the payload. Renders only while offline or after a failed refresh. */
export function SnapshotAgeTag({ state: { snapshot, failureMessage } }: { state: SnapshotState }) {
  const isOnline = useIsOnline();
  const nowMs = useNowMs();
  const fetchedAtMs = snapshot?.payloadFetchedAtMs ?? null;
  if (fetchedAtMs === null || (isOnline && failureMessage === null)) return null;

  const age = formatAge(fetchedAtMs, nowMs);
  return (
    <Row style={styles.container}>
      <Tag
        tone="amber"
        icon={isOnline ? Clock : CloudOff}
        label={isOnline ? `Last loaded ${age}` : `Offline · saved ${age}`}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
});
