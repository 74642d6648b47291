import { StyleSheet, View } from 'react-native';

import { Column, Row, SkeletonBlock, SkeletonGroup } from '@/components/ui';
import { colors, radii, SCREEN_MARGIN, spacing } from '@/theme';

export function StorySkeleton() {
  return (
    <SkeletonGroup style={styles.page}>
      <View style={styles.landscape} />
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
  page: { flex: 1, gap: spacing.lg, padding: SCREEN_MARGIN },
  landscape: { flex: 1, borderRadius: radii.card, backgroundColor: colors.skeleton },
});
