import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton, Row } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { colors, spacing } from '@/theme';

const FADE_SCROLL_OFFSETS = [50, 110];

interface FieldTopBarProps {
  title: string;
  scrollOffset: SharedValue<number>;
  onOpenActions: () => void;
}

/** Floats over the hero, and becomes the green header as the hero scrolls away. */
export function FieldTopBar({ title, scrollOffset, onOpenActions }: FieldTopBarProps) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_SCROLL_OFFSETS, [0, 1], 'clamp'),
  }));

  return (
    <Row gap="sm" style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant="scrim"
        size={44}
        onPress={() => navigation.goBack()}
      />
      <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
        <AppText variant="heading" color="textOnDark" numberOfLines={1}>
          {title}
        </AppText>
      </Animated.View>
      <IconButton
        icon={Ellipsis}
        label="Field actions"
        variant="scrim"
        size={44}
        onPress={onOpenActions}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  background: { backgroundColor: colors.primary },
  title: { flex: 1 },
});
