import HardDrive from 'lucide-react-native/icons/hard-drive';

import { getUserMessage } from '@/api/errors';
import { PermissionGate } from '@/components/PermissionGate';
import { ActionButton, MessagePanel, ScreenLayout, ScreenScroll } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { RecorderCard } from '../components/RecorderCard';
import { StoryPrompts } from '../components/StoryPrompts';
import { StoryReview } from '../components/StoryReview';
import { useStoryDraft } from '../hooks/useStoryDraft';

export function RecordStoryScreen() {
  const { draftQuery, creation, deletion } = useStoryDraft();
  useDiscardGuard({
    hasUnsavedWork: creation.isError,
    title: 'Discard this recording?',
    message: 'It isn’t saved on your phone yet.',
  });

  if (draftQuery.data) {
    return <StoryReview draft={draftQuery.data} onDiscard={() => deletion.mutate()} />;
  }
  return (
    <ScreenLayout title="Record a story" subtitle="Up to 3 minutes">
      {creation.isError && (
        <MessagePanel
          icon={HardDrive}
          tone="red"
          title="Not saved yet"
          message={getUserMessage(creation.error)}
        >
          <ActionButton label="Try again" onPress={() => creation.mutate(creation.variables)} />
        </MessagePanel>
      )}
      {!creation.isError && !draftQuery.isPending && (
        <PermissionGate
          kind="microphone"
          rationale="Wildacre needs the microphone to record your story. Nothing is shared until you publish."
        >
          <ScreenScroll>
            <RecorderCard onComplete={creation.mutate} />
            <StoryPrompts />
          </ScreenScroll>
        </PermissionGate>
      )}
    </ScreenLayout>
  );
}
