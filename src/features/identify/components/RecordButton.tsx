import Mic from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';

import { SHUTTER_SIZE } from '@/components/capture/ShutterRelease';
import { RingMeter, Touchable } from '@/components/ui';
import { colors, radii } from '@/theme';

const DISC_SIZE = 66;

interface RecordButtonProps {
  isRecording: boolean;
  isDisabled: boolean;
  /** The used share of the time limit, from 0 to 1. */
  elapsedFraction: number;
  onPress: () => void;
}

export function RecordButton({
  isRecording,
  isDisabled,
  elapsedFraction,
  onPress,
}: RecordButtonProps) {
  return (
    <Touchable
      aria-label={isRecording ? 'Stop and identify' : 'Start recording'}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <RingMeter
        fraction={elapsedFraction}
        size={SHUTTER_SIZE}
        thickness={5}
        color="goldOnGreen"
        trackColor="translucentWhite"
      >
        <View style={styles.disc}>
          {isRecording ? (
            <View style={[styles.stopMark, isDisabled && styles.disabledStopMark]} />
          ) : (
            <Mic size={28} color={colors.red} />
          )}
        </View>
      </RingMeter>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  stopMark: { width: 24, height: 24, borderRadius: radii.mark, backgroundColor: colors.red },
  disabledStopMark: { backgroundColor: colors.chipBorder },
});
