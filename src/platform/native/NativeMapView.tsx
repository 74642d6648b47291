import { View } from 'react-native';

import type { MapViewProps } from '../map';

export function NativeMapView({ accessibilityLabel }: MapViewProps) {
  return <View aria-label={accessibilityLabel} />;
}
