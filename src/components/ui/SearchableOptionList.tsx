import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';
import { normalizeSearchText } from '@domain/text';

import { Divider } from './Divider';
import { InputField } from './InputField';
import { MessagePanel } from './MessagePanel';
import { OptionRow, type SheetOption } from './OptionRow';

/** Enough rows to fill the sheet on a tall phone. */
const INITIAL_ROW_COUNT = 14;

interface SearchableOptionListProps {
  options: readonly SheetOption[];
  onSelect: (option: SheetOption) => void;
}

/** The content of a `FullHeightSheet`: a search box over a virtualized list of `options`. */
export function SearchableOptionList({ options, onSelect }: SearchableOptionListProps) {
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const searchKey = normalizeSearchText(searchText);

  return (
    <>
      <InputField
        label="Search by name"
        isLabelHidden
        icon={Search}
        placeholder="Search by name"
        autoCorrect={false}
        returnKeyType="search"
        value={searchText}
        onChangeText={setSearchText}
      />
      <BottomSheetFlatList
        data={options.filter(({ label }) => normalizeSearchText(label).includes(searchKey))}
        renderItem={({ item }) => <OptionRow option={item} onSelect={onSelect} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <MessagePanel
            icon={SearchX}
            tone="neutral"
            title="No matches"
            message="Check the spelling, or try a shorter name."
          />
        }
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
      />
    </>
  );
}
