import { StyleSheet } from 'react-native';

import { Divider, Row, SkeletonBlock, SkeletonGroup } from '@/components/ui';
import { spacing } from '@/theme';

export function SnapshotSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <SkeletonBlock width="38%" height={30} />
      <SkeletonBlock width="78%" />
      <SkeletonBlock height={14} />
      <SkeletonBlock height={56} />
      <Divider />
      <Row justify="space-between">
        <SkeletonBlock width="46%" height={10} />
        <SkeletonBlock width="14%" height={10} />
      </Row>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
