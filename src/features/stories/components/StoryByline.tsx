import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';

import { AppText, Column, Row, Touchable } from '@/components/ui';
import { UserAvatar } from '@/components/UserAvatar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { colors, MIN_TOUCH_SIZE, spacing } from '@/theme';

import type { StreamStory } from '../services/storyPages';

export function StoryByline({ story: { author, region } }: { story: StreamStory }) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={`${author.displayName}, ${region}`}
      onPress={() => navigation.navigate('PublicProfile', { userId: author.id })}
      style={styles.byline}
    >
      <UserAvatar user={author} size={44} />
      <Column flex={1}>
        <AppText variant="bodyStrong" color="textOnDark" numberOfLines={1}>
          {author.displayName}
        </AppText>
        <Row gap="xs">
          <MapPin size={14} color={colors.primaryTint} />
          <AppText color="primaryTint" numberOfLines={1} style={styles.region}>
            {region}
          </AppText>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  byline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  region: { flex: 1 },
});
