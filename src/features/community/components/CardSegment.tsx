import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

interface CardSegmentProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like a single card. */
export function CardSegment({ index, rowCount, children }: CardSegmentProps) {
  return (
    <View
      style={[styles.segment, index === 0 && styles.first, index === rowCount - 1 && styles.last]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
