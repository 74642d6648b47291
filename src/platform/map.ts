export interface MapViewProps {
  accessibilityLabel: string;
}
