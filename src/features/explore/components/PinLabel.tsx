import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, shadows, spacing } from '@/theme';
import type { Place } from '@domain/explore/places';
import { projectToView, type Viewport } from '@domain/geo/webMercator';
import { clamp } from '@domain/math';

/** From the center of the selected pin to the bottom of its label. */
const LABEL_OFFSET = 27;

/** The name of `place`, above its pin and within the sides of the map. */
export function PinLabel({ place, viewport }: { place: Place; viewport: Viewport }) {
  const { width, handleLayout } = useLayoutSize();
  const { x, y } = projectToView(viewport, place.position);
  if (x < 0 || x > viewport.width) return null;

  const translateX = clamp(x - width / 2, spacing.sm, viewport.width - width - spacing.sm);
  const layoutStyle = {
    transform: [{ translateX }],
    bottom: viewport.height - y + LABEL_OFFSET,
    opacity: width > 0 ? 1 : 0,
  };
  return (
    <View
      testID="pin-label"
      aria-hidden
      onLayout={handleLayout}
      style={[styles.frame, layoutStyle]}
    >
      <Tag label={place.name} style={styles.tag} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', maxWidth: '70%', pointerEvents: 'none' },
  tag: {
    minHeight: 28,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
