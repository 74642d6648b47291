import type { LucideIcon } from 'lucide-react-native';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { StyleSheet } from 'react-native';

import { AppText, Column, Row, Touchable } from '@/components/ui';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { formatNumber } from '@domain/format/numbers';
import { formatNetScore } from '@domain/stories/vote';

import { useStoryVote } from '../hooks/useStoryVote';
import type { StreamStory } from '../services/storyPages';

interface ThumbButtonProps {
  icon: LucideIcon;
  label: string;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

function ThumbButton({ icon: Icon, label, count, isSelected, onPress }: ThumbButtonProps) {
  const foreground = isSelected ? 'primaryStrong' : 'textOnDark';
  return (
    <Touchable
      aria-label={`${label}, ${count}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.thumb, isSelected && styles.selectedThumb]}
    >
      <Icon size={20} color={colors[foreground]} />
      <AppText variant="smallStrong" color={foreground} maxFontSizeMultiplier={1.15}>
        {formatNumber(count)}
      </AppText>
    </Touchable>
  );
}

export function VoteButtons({ story }: { story: StreamStory }) {
  const { tally, toggleVote } = useStoryVote(story);
  const netScore = formatNetScore(tally);
  return (
    <Row gap="sm">
      <ThumbButton
        icon={ThumbsUp}
        label="Thumbs up"
        count={tally.upvoteCount}
        isSelected={tally.ownVote === 1}
        onPress={() => toggleVote(1)}
      />
      <ThumbButton
        icon={ThumbsDown}
        label="Thumbs down"
        count={tally.downvoteCount}
        isSelected={tally.ownVote === -1}
        onPress={() => toggleVote(-1)}
      />
      <Column accessible aria-label={`Net score ${netScore}`} align="center" style={styles.score}>
        <AppText variant="smallStrong" color="goldOnGreen" maxFontSizeMultiplier={1.15}>
          {netScore}
        </AppText>
        <AppText variant="caption" color="primaryTint" maxFontSizeMultiplier={1.15}>
          score
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  thumb: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.translucentWhite,
  },
  selectedThumb: { backgroundColor: colors.card },
  score: { paddingLeft: spacing.xs },
});
