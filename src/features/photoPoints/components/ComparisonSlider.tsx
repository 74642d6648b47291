import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Row, Tag } from '@/components/ui';
import { RecordPhoto } from '@/features/journal/components/RecordPhoto';
import type { JournalItem } from '@/features/journal/services/journalItems';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, radii, shadows, spacing } from '@/theme';
import { formatLocalDate } from '@domain/journal/zonedTime';
import { clamp } from '@domain/math';

const HANDLE_SIZE = 44;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_PERCENT = 25;

/** Shows `before` left of a divider and `after` right of it. A horizontal drag moves the divider. */
export function ComparisonSlider({ before, after }: { before: JournalItem; after: JournalItem }) {
  const { width, handleLayout } = useLayoutSize();
  const [dividerPercent, setDividerPercent] = useState(50);
  const moveDivider = (percent: number) => setDividerPercent(clamp(percent, 0, 100));
  const pan = usePanGesture({
    // A vertical drag must still scroll the screen.
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    runOnJS: true,
    onUpdate: ({ x }) => moveDivider((x / width) * 100),
  });
  const beforeDate = formatLocalDate(before.record.takenAt);
  const afterDate = formatLocalDate(after.record.takenAt);

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    moveDivider(
      dividerPercent + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_PERCENT,
    );
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={`Compare ${beforeDate} with ${afterDate}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(dividerPercent)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        collapsable={false}
        style={styles.frame}
      >
        <View style={styles.layers}>
          <RecordPhoto locator={after.mediaLocator} style={styles.photo} />
          <View style={[styles.beforeClip, { width: `${dividerPercent}%` }]}>
            <RecordPhoto locator={before.mediaLocator} style={[styles.photo, { width }]} />
          </View>
          <View style={[styles.divider, { left: `${dividerPercent}%` }]}>
            <View style={styles.handle}>
              <ChevronsLeftRight size={22} color={colors.primary} />
            </View>
          </View>
          <Row justify="space-between" style={styles.dates}>
            <Tag label={beforeDate} tone="dark" />
            <Tag label={afterDate} tone="dark" />
          </Row>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden' },
  layers: { flex: 1, pointerEvents: 'none' },
  photo: { flex: 1 },
  beforeClip: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.card,
  },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  dates: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md },
});
