import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';

import { PlaybackBar } from '@/components/audio/PlaybackBar';
import { Landscape } from '@/components/landscape/Landscape';
import {
  ActionButton,
  AppText,
  Card,
  Column,
  ErrorNotice,
  FormInput,
  Notice,
  ScreenLayout,
  ScreenScroll,
  SectionHeader,
  Tag,
} from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCurrentUser } from '@/hooks/useUser';
import { spacing } from '@/theme';
import { POINTS_BY_REASON } from '@domain/points/points';
import { MAX_STORY_TITLE_LENGTH } from '@domain/stories/story';

import { useStoryDraftStore } from '../hooks/useStoryDraft';
import { useStoryForm } from '../hooks/useStoryForm';
import type { StoryDraft } from '../services/storyDraftStore';

interface StoryReviewProps {
  draft: StoryDraft;
  onDiscard: () => void;
}

/** The step after recording: listen back, add a title and publish. */
export function StoryReview({ draft, onDiscard }: StoryReviewProps) {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { region } = useCurrentUser();
  const uri = useStoryDraftStore().getRecordingUri(draft);
  const form = useStoryForm(draft, () => navigation.goBack());

  function handleRecordAgain() {
    confirm({
      title: 'Discard this recording?',
      message: 'It hasn’t been published, and it can’t be brought back.',
      confirmLabel: 'Discard',
      isDestructive: true,
      onConfirm: onDiscard,
    });
  }

  return (
    <ScreenLayout
      title="Your story"
      subtitle="Kept on this phone until you publish it"
      footer={
        <>
          <ErrorNotice title="Not published. Your recording is safe." error={form.error} />
          {!isOnline && (
            <AppText variant="caption" color="textSecondary" align="center">
              You’re offline. Come back to publish when you reconnect.
            </AppText>
          )}
          <ActionButton
            label="Publish"
            accessory={<Tag label={`+${POINTS_BY_REASON.story} points`} tone="gold" />}
            isDisabled={!isOnline}
            isLoading={form.isPublishing}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ScreenScroll>
        <Card padding="none" style={styles.card}>
          <Landscape seed={0} style={styles.landscape} />
          <Column gap="sm" style={styles.controls}>
            <SectionHeader title="Listen back" />
            <PlaybackBar
              locator={{ uri }}
              durationMs={draft.durationMs}
              waveform={draft.waveform}
            />
            <ActionButton
              label="Record again"
              icon={RotateCcw}
              variant="tint"
              size="compact"
              isDisabled={form.isPublishing}
              onPress={handleRecordAgain}
            />
          </Column>
        </Card>
        <FormInput
          control={form.control}
          name="title"
          label="Title"
          placeholder="What is your story about?"
          hint={`${form.titleLength} of ${MAX_STORY_TITLE_LENGTH} characters`}
          enterKeyHint="done"
          readOnly={form.isPublishing}
        />
        <Notice
          icon={MapPin}
          message={`Everyone on Wildacre can listen. They see your name and “${region}”, never your exact location.`}
        />
      </ScreenScroll>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  // Without a minimum height, it collapses when the keyboard opens or the screen is small.
  landscape: { flexGrow: 1 },
  controls: { padding: spacing.lg },
});
