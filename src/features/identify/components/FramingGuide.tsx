import { StyleSheet, View } from 'react-native';

import { AppText, Column, Row } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { colors, radii, spacing } from '@/theme';

function FrameCorner({ degrees }: { degrees: number }) {
  return <View style={[styles.corner, { transform: [{ rotate: `${degrees}deg` }] }]} />;
}

export function FramingGuide() {
  const isOnline = useIsOnline();
  return (
    <Column flex={1} justify="center" gap="xl" style={styles.guide}>
      <Column flex={1} justify="space-between" style={styles.frame}>
        <Row justify="space-between">
          <FrameCorner degrees={0} />
          <FrameCorner degrees={90} />
        </Row>
        <Row justify="space-between">
          <FrameCorner degrees={270} />
          <FrameCorner degrees={180} />
        </Row>
      </Column>
      <View style={styles.hint}>
        <AppText variant="smallMedium" color="textOnDark" align="center">
          {isOnline
            ? 'Get close and hold steady'
            : 'You’re offline. Take it now, identify it later.'}
        </AppText>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  guide: { pointerEvents: 'none' },
  frame: { maxHeight: 390 },
  corner: {
    width: 44,
    height: 44,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.card,
    borderColor: colors.card,
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
});
