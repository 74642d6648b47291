import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';

import { AppText, Divider, Row } from '@/components/ui';
import type { Snapshot } from '@domain/snapshots/snapshot';
import { formatSnapshotDate } from '@domain/snapshots/summary';

/** Air quality is hourly, so only its date has a time of day, in the local time zone. */
function formatObservationTime(snapshot: Snapshot): string {
  return snapshot.kind === 'air' && snapshot.observedAtMs !== null
    ? format(snapshot.observedAtMs, 'd MMM, HH:mm')
    : formatSnapshotDate(snapshot);
}

export function SnapshotFooter({ snapshot }: { snapshot: Snapshot }) {
  return (
    <>
      <Divider />
      <Row gap="md" align="flex-start">
        <AppText variant="caption" color="textMuted" style={styles.source}>
          {snapshot.source}
        </AppText>
        {snapshot.payload !== null && (
          <AppText variant="caption" color="textMuted">
            {formatObservationTime(snapshot)}
          </AppText>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  source: { flex: 1 },
});
