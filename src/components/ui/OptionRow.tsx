import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';

import { colors } from '@/theme';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

export interface SheetOption {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface OptionRowProps {
  option: SheetOption;
  onSelect: (option: SheetOption) => void;
}

export function OptionRow({ option, onSelect }: OptionRowProps) {
  return (
    <ListRow
      title={option.label}
      subtitle={option.description}
      titleColor={option.isDestructive ? 'redText' : 'text'}
      leading={
        option.icon && <IconTile icon={option.icon} tone={option.isDestructive ? 'red' : 'green'} />
      }
      trailing={option.isSelected ? <Check size={20} color={colors.primary} /> : null}
      isSelected={option.isSelected}
      onPress={() => onSelect(option)}
    />
  );
}
