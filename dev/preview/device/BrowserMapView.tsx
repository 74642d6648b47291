import type { MapViewProps } from '@/platform/map';

export function BrowserMapView({ accessibilityLabel }: MapViewProps) {
  return <div aria-label={accessibilityLabel} />;
}
