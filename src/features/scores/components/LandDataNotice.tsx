import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { ActionButton, Notice } from '@/components/ui';
import type { SnapshotState } from '@/features/landData/hooks/useSnapshotRefresh';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNowMs } from '@/hooks/useNowMs';
import { formatAge } from '@domain/format/dates';
import type { FieldScores } from '@domain/scores/score';
import { formatKindList } from '@domain/snapshots/kinds';

interface LandDataNoticeProps {
  fieldScores: FieldScores;
  states: SnapshotState[];
  onRetry: () => void;
}

/** Explains why `fieldScores` are stale or incomplete. Renders nothing when they are neither. */
export function LandDataNotice({ fieldScores, states, onRetry }: LandDataNoticeProps) {
  const isOnline = useIsOnline();
  const nowMs = useNowMs();
  if (!isOnline) {
    const message = `These scores were updated ${formatAge(fieldScores.computedAtMs, nowMs)}.`;
    return <Notice tone="amber" icon={CloudOff} title="You’re offline" message={message} />;
  }

  const missingKinds = fieldScores.scores.flatMap(score => score.missingKinds);
  const missingStates = states.filter(({ kind }) => missingKinds.includes(kind));
  const failedStates = missingStates.filter(({ failureMessage }) => failureMessage !== null);
  if (failedStates.length > 0) {
    return (
      <>
        <Notice
          tone="amber"
          icon={CircleAlert}
          title="Some land data couldn’t be loaded"
          message={`These scores leave out ${formatKindList(failedStates.map(({ kind }) => kind))} data.`}
        />
        <ActionButton
          label="Retry"
          variant="outline"
          size="compact"
          icon={RefreshCw}
          isLoading={failedStates.some(state => state.isRefreshing)}
          onPress={onRetry}
        />
      </>
    );
  }
  if (missingStates.some(state => state.isRefreshing)) {
    return <Notice message="Land data is still loading, so these scores may change." />;
  }
  return null;
}
