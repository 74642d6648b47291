import { StyleSheet } from 'react-native';

import { Column, Row, SkeletonBlock, SkeletonGroup } from '@/components/ui';
import { SCREEN_MARGIN, spacing } from '@/theme';

const GRID_INDEXES = [0, 1, 2];

export function DexSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <SkeletonBlock height={80} radius="card" />
      <SkeletonBlock width="70%" height={36} radius="pill" />
      {GRID_INDEXES.map(rowIndex => (
        <Row key={rowIndex} gap="sm">
          {GRID_INDEXES.map(columnIndex => (
            <Column key={columnIndex} flex={1}>
              <SkeletonBlock height={164} radius="card" />
            </Column>
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, gap: spacing.md, padding: SCREEN_MARGIN, overflow: 'hidden' },
});
