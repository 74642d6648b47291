import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui';
import type { DraftShape } from '@domain/fields/draftShape';

interface ContinueButtonProps {
  shape: DraftShape | null;
  onPress: () => void;
}

export function ContinueButton({ shape, onPress }: ContinueButtonProps) {
  return (
    <ActionButton
      label="Continue"
      trailingIcon={ArrowRight}
      isDisabled={shape?.errorCode !== null}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
