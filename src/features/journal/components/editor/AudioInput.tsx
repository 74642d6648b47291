import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { PlaybackBar } from '@/components/audio/PlaybackBar';
import { PermissionGate } from '@/components/PermissionGate';
import { ActionButton, Card } from '@/components/ui';
import { useConfirm } from '@/hooks/useConfirm';

import type { RecordEditorState } from '../../hooks/useRecordEditor';
import { createAudioMedia } from '../../services/recordMedia';
import { EntryRecorder } from './EntryRecorder';

interface AudioInputProps {
  editor: RecordEditorState;
  onRecordingChange: (isRecording: boolean) => void;
}

export function AudioInput({ editor, onRecordingChange }: AudioInputProps) {
  const { draft, mediaLocator, attachMedia, updateDraft } = editor;
  const confirm = useConfirm();

  function handleRecordAgain() {
    confirm({
      title: 'Record again?',
      message: 'This recording will be discarded.',
      confirmLabel: 'Discard recording',
      isDestructive: true,
      onConfirm: () => updateDraft({ media: null }),
    });
  }

  if (!draft.media || !mediaLocator) {
    return (
      <Card padding="none">
        <PermissionGate
          kind="microphone"
          rationale="Wildacre needs the microphone to record audio for your journal."
        >
          <EntryRecorder
            onRecordingChange={onRecordingChange}
            onComplete={recording => void attachMedia(createAudioMedia(recording), recording.uri)}
          />
        </PermissionGate>
      </Card>
    );
  }
  return (
    <Card gap="sm">
      <PlaybackBar
        locator={mediaLocator}
        durationMs={draft.media.durationMs ?? 0}
        waveform={draft.media.waveform}
      />
      {!draft.original && (
        <ActionButton
          label="Record again"
          variant="tint"
          size="compact"
          icon={RotateCcw}
          onPress={handleRecordAgain}
        />
      )}
    </Card>
  );
}
