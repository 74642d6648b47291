import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { OptionRow, type SheetOption } from './OptionRow';
import { SearchableOptionList } from './SearchableOptionList';
import { FullHeightSheet, Sheet } from './Sheet';

/** More options than this fill the screen, so they are searchable and virtualized. */
const MAX_STATIC_OPTION_COUNT = 12;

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

  if (options.length > MAX_STATIC_OPTION_COUNT) {
    return (
      <FullHeightSheet title={title} onClose={onClose}>
        <SearchableOptionList options={options} onSelect={handleSelect} />
      </FullHeightSheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {options.map((option, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <OptionRow option={option} onSelect={handleSelect} />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
