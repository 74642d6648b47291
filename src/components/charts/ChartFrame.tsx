import { View, type ViewProps } from 'react-native';

/** Presents a chart to screen readers as one image that `summary` describes. */
export function ChartFrame({ summary, ...props }: ViewProps & { summary: string }) {
  return <View accessible role="img" aria-label={summary} {...props} />;
}
