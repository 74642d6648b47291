import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaptureControl } from '@/components/capture/CaptureControl';
import { CaptureLayout, type CaptureFrameProps } from '@/components/capture/CaptureLayout';
import { CaptureMessageCard } from '@/components/capture/CaptureMessageCard';
import { PermissionExplainer } from '@/components/PermissionGate';
import type { Recording } from '@/hooks/useAudioRecording';
import { usePermission } from '@/hooks/usePermission';
import { MAX_BIRD_CALL_DURATION_MS } from '@domain/identification/contracts';

import { useBirdCallRecording } from '../hooks/useBirdCallRecording';
import { MarshBackdrop } from './MarshBackdrop';
import { RecordButton } from './RecordButton';
import { RecordingStatus } from './RecordingStatus';

const CONTROLS_HEIGHT = 170;

interface BirdCallRecorderProps extends CaptureFrameProps {
  onRecord: (recording: Recording) => void;
}

export function BirdCallRecorder({ onRecord, ...frameProps }: BirdCallRecorderProps) {
  const insets = useSafeAreaInsets();
  const permission = usePermission('microphone');
  const { status, canStop, startRecording, stopRecording, discardRecording } =
    useBirdCallRecording(onRecord);
  const { isRecording, durationMs } = status;
  const backdrop = <MarshBackdrop groundHeight={insets.bottom + CONTROLS_HEIGHT} />;

  if (permission !== 'granted') {
    return (
      <CaptureLayout {...frameProps} background={backdrop}>
        {permission === 'denied' && (
          <CaptureMessageCard>
            <PermissionExplainer
              kind="microphone"
              rationale="Wildacre needs the microphone to record a bird call."
            />
          </CaptureMessageCard>
        )}
      </CaptureLayout>
    );
  }

  return (
    <CaptureLayout
      {...frameProps}
      background={backdrop}
      leadingControl={
        isRecording && (
          <CaptureControl icon={RotateCcw} label="Start over" onPress={discardRecording} />
        )
      }
      mainControl={
        <RecordButton
          isRecording={isRecording}
          isDisabled={isRecording && !canStop}
          elapsedFraction={durationMs / MAX_BIRD_CALL_DURATION_MS}
          onPress={isRecording ? stopRecording : startRecording}
        />
      }
    >
      <RecordingStatus {...status} />
    </CaptureLayout>
  );
}
