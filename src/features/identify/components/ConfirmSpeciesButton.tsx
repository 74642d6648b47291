import { Tag } from '@/components/ui';

import { FooterButton } from './FooterButton';

interface ConfirmSpeciesButtonProps {
  label: string;
  points: number;
  /** Omits the word "points", to fit beside a long label. */
  isCompact?: boolean;
  isSaving: boolean;
  onPress: () => void;
}

export function ConfirmSpeciesButton({
  label,
  points,
  isCompact = false,
  isSaving,
  onPress,
}: ConfirmSpeciesButtonProps) {
  const pointsLabel = `+${points} points`;
  return (
    <FooterButton
      label={label}
      accessibilityLabel={points > 0 ? `${label}, ${pointsLabel}` : label}
      accessory={
        points > 0 &&
        !isSaving && <Tag label={isCompact ? `+${points}` : pointsLabel} tone="gold" />
      }
      isLoading={isSaving}
      onPress={onPress}
    />
  );
}
