import { StyleSheet } from 'react-native';

import { Column, SkeletonBlock, SkeletonGroup } from '@/components/ui';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { AdvisorBubble } from './MessageBubbles';

export function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Column align="flex-end">
        <SkeletonBlock width="60%" height={44} radius="sheet" />
      </Column>
      <AdvisorBubble>
        <SkeletonBlock />
        <SkeletonBlock width="90%" />
        <SkeletonBlock width="95%" />
        <SkeletonBlock width="55%" />
      </AdvisorBubble>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.lg },
});
