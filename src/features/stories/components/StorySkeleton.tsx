import { StyleSheet } from 'react-native';

import { Column, Row, SkeletonBlock, SkeletonGroup } from '@/components/ui';
import { SCREEN_MARGIN, spacing } from '@/theme';

export function StorySkeleton() {
  return (
    <SkeletonGroup style={styles.page}>
      <SkeletonBlock width="90%" height={28} />
      <SkeletonBlock width="60%" height={28} />
      <Row gap="md">
        <SkeletonBlock width={44} height={44} radius="pill" />
        <SkeletonBlock width="40%" />
      </Row>
      <Row gap="lg">
        <SkeletonBlock width={64} height={64} radius="pill" />
        <Column flex={1}>
          <SkeletonBlock height={40} />
        </Column>
      </Row>
      <SkeletonBlock width="45%" height={48} radius="pill" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'flex-end', gap: spacing.lg, padding: SCREEN_MARGIN },
});
