import { Tag } from '@/components/ui';

import { FooterButton } from './FooterButton';

interface ConfirmButtonProps {
  label: string;
  points: number;
  isSaving: boolean;
  onPress: () => void;
}

export function ConfirmButton({ label, points, isSaving, onPress }: ConfirmButtonProps) {
  const pointsLabel = `+${points} points`;
  return (
    <FooterButton
      label={label}
      accessibilityLabel={points > 0 ? `${label}, ${pointsLabel}` : label}
      accessory={points > 0 && !isSaving && <Tag label={pointsLabel} tone="gold" />}
      isLoading={isSaving}
      onPress={onPress}
    />
  );
}
