import { showToast } from '@/components/ui';
import { useAudioRecording, type Recording } from '@/hooks/useAudioRecording';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  MAX_BIRD_CALL_DURATION_MS,
  MIN_BIRD_CALL_DURATION_MS,
} from '@domain/identification/contracts';

/** Records a bird call, and passes it to `onRecord` only when it is long enough to identify. */
export function useBirdCallRecording(onRecord: (recording: Recording) => void) {
  const isOnline = useIsOnline();
  const { status, durationMs, levels, ...controls } = useAudioRecording({
    profile: 'wildlife',
    maxDurationMs: MAX_BIRD_CALL_DURATION_MS,
    onComplete(recording) {
      if (recording.durationMs >= MIN_BIRD_CALL_DURATION_MS) onRecord(recording);
      else showToast('The recording was interrupted before 5 seconds. Try again.', 'error');
    },
  });
  const isRecording = status === 'recording';
  const canStop = durationMs >= MIN_BIRD_CALL_DURATION_MS;

  function getGuidance(): string {
    if (status === 'failed') return 'Nothing was recorded. Try again.';
    if (isRecording) {
      return canStop ? 'Long enough. Tap stop to identify.' : 'Keep going for at least 5 seconds.';
    }
    return isOnline
      ? 'Record 5 to 30 seconds of its song or call.'
      : 'You’re offline. Record it now, identify it later.';
  }

  return {
    ...controls,
    canStop,
    status: {
      isRecording,
      // The recorder keeps the measurements of a finished recording.
      durationMs: isRecording ? durationMs : 0,
      levels: isRecording ? levels : [],
      guidance: getGuidance(),
    },
  };
}
