import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '@/platform/map';
import type { Position } from '@domain/geo/position';

/** Draws nothing, and reaches each requested camera at once. */
export function FakeMapView({ camera, onMoveEnd }: MapViewProps) {
  const handleMoveEnd = useEffectEvent(onMoveEnd);
  useEffect(() => handleMoveEnd(camera), [camera]);
  return <View />;
}

/** Lays out the topmost map, which mounts its view, and returns the view's current props. */
export async function findMapProps(): Promise<MapViewProps> {
  for (const container of await screen.findAllByTestId('satellite-map')) {
    fireEvent(container, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  }
  return screen.UNSAFE_getAllByType(FakeMapView).at(-1)?.props as MapViewProps;
}

/** Like the native map, reports every press, including one that lands on a feature. */
export async function pressMap(...positions: Position[]): Promise<void> {
  for (const position of positions) {
    const { onPress } = await findMapProps();
    act(() => onPress(position));
  }
}
