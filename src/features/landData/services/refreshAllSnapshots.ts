import { onlineManager } from '@tanstack/react-query';

import { showToast } from '@/components/ui';
import { formatCount } from '@domain/format/numbers';

import type { SnapshotState } from '../hooks/useSnapshotRefresh';

/** Refreshes each snapshot that is due, and reports the outcome in a toast. */
export async function refreshAllSnapshots(states: readonly SnapshotState[]): Promise<void> {
  if (!onlineManager.isOnline()) {
    showToast('You’re offline. Land data will refresh when you reconnect.', 'error');
    return;
  }
  const outcomes = await Promise.all(states.map(state => state.refresh()));
  const failureCount = outcomes.filter(outcome => outcome === 'failed').length;
  if (failureCount > 0) {
    showToast(`${formatCount(failureCount, 'card')} couldn’t be updated.`, 'error');
  } else {
    showToast(
      outcomes.includes('updated') ? 'Land data updated.' : 'Land data is already current.',
    );
  }
}
