import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';

import { AppText, Divider, Row } from '@/components/ui';
import { formatDate } from '@domain/format/dates';
import type { Snapshot } from '@domain/snapshots/snapshot';
import { formatSnapshotDate } from '@domain/snapshots/summary';

/** Formats an instant in the local time zone, where its UTC date can still be tomorrow. */
function formatObservationTime(snapshot: Snapshot): string {
  const { kind, observedAtMs, payloadFetchedAtMs, fetchedAtMs } = snapshot;
  if (observedAtMs === null) return `Retrieved ${formatDate(payloadFetchedAtMs ?? fetchedAtMs)}`;
  if (kind === 'air' || kind === 'fire') return format(observedAtMs, 'd MMM, HH:mm');
  if (kind === 'occurrences' || kind === 'water') return formatDate(observedAtMs);
  return formatSnapshotDate(snapshot);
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
