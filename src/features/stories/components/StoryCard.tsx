import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import { StyleSheet, View } from 'react-native';

import { Landscape } from '@/components/landscape/Landscape';
import { AppText, Column, Row, Tag, Touchable } from '@/components/ui';
import { useNowMs } from '@/hooks/useNowMs';
import { colors, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing, type TextStyleName } from '@/theme';
import { formatAge } from '@domain/format/dates';

import type { StreamStory } from '../services/storyPages';
import { StoryByline } from './StoryByline';
import { StoryMenu } from './StoryMenu';
import { StoryPlayer } from './StoryPlayer';
import { VoteButtons } from './VoteButtons';

const MIN_REGULAR_HEIGHT = 520;
const MAX_SHORT_TITLE_LENGTH = 48;

interface StoryCardProps {
  story: StreamStory;
  height: number;
  isActive: boolean;
  isAutoPlayEnabled: boolean;
  onNext: () => void;
}

function selectTitleVariant(title: string, isCompact: boolean): TextStyleName {
  const isShort = title.length <= MAX_SHORT_TITLE_LENGTH;
  if (isCompact) return isShort ? 'title' : 'heading';
  return isShort ? 'display' : 'title';
}

/** One page of the stream. */
export function StoryCard({ story, height, isActive, isAutoPlayEnabled, onNext }: StoryCardProps) {
  const nowMs = useNowMs();
  const isCompact = height < MIN_REGULAR_HEIGHT;

  return (
    <View aria-hidden={!isActive} style={[styles.card, { height }]}>
      <Landscape
        seed={story.createdAtMs}
        style={isCompact ? styles.compactLandscape : styles.landscape}
      />
      {!isCompact && (
        <Tag
          label={`Shared ${formatAge(story.createdAtMs, nowMs)}`}
          tone="light"
          style={styles.age}
        />
      )}
      <Column gap={isCompact ? 'sm' : 'lg'} style={styles.content}>
        <AppText
          role="heading"
          variant={selectTitleVariant(story.title, isCompact)}
          color="textOnDark"
          numberOfLines={4}
          maxFontSizeMultiplier={1.15}
        >
          {story.title}
        </AppText>
        <Row gap="sm">
          <StoryByline story={story} />
          <StoryMenu story={story} />
        </Row>
        <StoryPlayer
          story={story}
          isActive={isActive}
          isAutoPlayEnabled={isAutoPlayEnabled}
          isCompact={isCompact}
        />
        <Row justify="space-between" gap="sm">
          <VoteButtons story={story} />
          <Touchable aria-label="Next story" onPress={onNext} style={styles.nextButton}>
            <ChevronsUp size={16} color={colors.primaryTint} />
            <AppText
              variant="caption"
              color="primaryTint"
              maxFontSizeMultiplier={1.15}
              style={styles.nextLabel}
            >
              {isCompact ? 'Next' : 'Swipe for next'}
            </AppText>
          </Touchable>
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.primaryStrong, overflow: 'hidden' },
  landscape: { flex: 1 },
  compactLandscape: { flex: 1, marginBottom: -spacing.lg },
  age: { position: 'absolute', top: spacing.lg, left: SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.lg },
  nextButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  nextLabel: { flexShrink: 1 },
});
