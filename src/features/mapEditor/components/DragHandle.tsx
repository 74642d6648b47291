import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { MIN_TOUCH_SIZE, radii } from '@/theme';
import type { Position } from '@domain/geo/position';
import { applyViewOffset, projectToView, type Viewport } from '@domain/geo/webMercator';

const DRAG_THRESHOLD_POINTS = 5;

interface DragHandleProps {
  label: string;
  position: Position;
  viewport: Viewport;
  onPress?: () => void;
  onDrag: (position: Position) => void;
  onDrop: (position: Position) => void;
}

interface Gesture {
  pageX: number;
  pageY: number;
  startPosition: Position;
  dragPosition: Position | null;
}

/**
 * An invisible touch target over a point that a map layer draws. It takes the touch before the map
 * does, so dragging it never pans the map and pressing it never adds a vertex.
 */
export function DragHandle({
  label,
  position,
  viewport,
  onPress,
  onDrag,
  onDrop,
}: DragHandleProps) {
  const gestureRef = useRef<Gesture>(null);
  const { x, y } = projectToView(viewport, position);

  function handleGrant({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    gestureRef.current = { pageX, pageY, startPosition: position, dragPosition: null };
  }

  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const gesture = gestureRef.current;
    if (!gesture) return;
    const offset = { x: pageX - gesture.pageX, y: pageY - gesture.pageY };
    if (!gesture.dragPosition && Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD_POINTS) return;
    gesture.dragPosition = applyViewOffset(gesture.startPosition, offset, viewport.zoom);
    onDrag(gesture.dragPosition);
  }

  function handleRelease() {
    const dragPosition = gestureRef.current?.dragPosition;
    gestureRef.current = null;
    if (dragPosition) onDrop(dragPosition);
    else onPress?.();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      onAccessibilityTap={onPress}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={handleRelease}
      style={[styles.handle, { left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 }]}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
  },
});
