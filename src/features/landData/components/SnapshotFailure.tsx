import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { ActionButton, Notice } from '@/components/ui';
import { SNAPSHOT_KIND_LABELS } from '@domain/snapshots/kinds';

import type { SnapshotState } from '../hooks/useSnapshotRefresh';

/** Renders nothing unless the latest attempt failed. */
export function SnapshotFailure({ state }: { state: SnapshotState }) {
  if (state.failureMessage === null) return null;
  const subject = `${SNAPSHOT_KIND_LABELS[state.kind].toLowerCase()} data`;
  return (
    <>
      <Notice
        tone="red"
        icon={CircleAlert}
        title={`Couldn’t ${state.snapshot?.payload ? 'update' : 'load'} ${subject}`}
        message={state.failureMessage}
      />
      <ActionButton
        label="Retry"
        accessibilityLabel={`Retry ${subject}`}
        variant="outline"
        size="compact"
        icon={RefreshCw}
        isLoading={state.isRefreshing}
        onPress={() => void state.refresh()}
      />
    </>
  );
}
