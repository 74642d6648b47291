import { View } from 'react-native';

import { AppText, RingMeter } from '@/components/ui';
import { formatShare } from '@domain/format/numbers';
import { isUncertain } from '@domain/identification/identification';

export function ConfidenceGauge({ confidence }: { confidence: number }) {
  const isLowConfidence = isUncertain(confidence);
  const percentage = formatShare(confidence);
  return (
    <View accessible aria-label={`${percentage} match${isLowConfidence ? ', uncertain' : ''}`}>
      <RingMeter
        fraction={confidence}
        size={68}
        thickness={5}
        color={isLowConfidence ? 'amber' : 'primary'}
      >
        <AppText variant="subheading" maxFontSizeMultiplier={1.1}>
          {percentage}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.1}>
          match
        </AppText>
      </RingMeter>
      {isLowConfidence && (
        <AppText variant="captionStrong" color="amberText" align="center">
          Uncertain
        </AppText>
      )}
    </View>
  );
}
