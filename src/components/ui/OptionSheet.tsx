import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Fragment } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme';

import { Divider } from './Divider';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface SheetOption {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface OptionSheetProps {
  title: string;
  options: readonly SheetOption[];
  /** Called on dismissal, and before the `onSelect` of the chosen option. */
  onClose: () => void;
}

/** A menu of actions, or a single-choice picker. */
export function OptionSheet({ title, options, onClose }: OptionSheetProps) {
  function handleSelect(option: SheetOption) {
    onClose();
    option.onSelect();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {options.map((option, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ListRow
              title={option.label}
              subtitle={option.description}
              titleColor={option.isDestructive ? 'redText' : 'text'}
              leading={
                option.icon && (
                  <IconTile icon={option.icon} tone={option.isDestructive ? 'red' : 'green'} />
                )
              }
              trailing={option.isSelected ? <Check size={20} color={colors.primary} /> : null}
              isSelected={option.isSelected}
              onPress={() => handleSelect(option)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
