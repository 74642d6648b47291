import { View } from 'react-native';

import type { MapViewProps } from '@/platform/map';

export function FakeMapView({ accessibilityLabel }: MapViewProps) {
  return <View aria-label={accessibilityLabel} />;
}
