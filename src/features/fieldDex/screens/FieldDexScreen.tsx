import ScanSearch from 'lucide-react-native/icons/scan-search';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, InputField, QueryBoundary, ScreenLayout } from '@/components/ui';
import { useDexEntries } from '@/hooks/useDexEntries';
import type { RootStackScreenProps } from '@/navigation/types';
import { SCREEN_MARGIN, spacing } from '@/theme';
import { formatNumber } from '@domain/format/numbers';

import { DexGrid } from '../components/DexGrid';
import { DexSkeleton } from '../components/DexSkeleton';
import { EmptyDex } from '../components/EmptyDex';

export function FieldDexScreen({ navigation }: RootStackScreenProps<'FieldDex'>) {
  const dexQuery = useDexEntries();
  const [searchText, setSearchText] = useState<string | null>(null);
  const speciesCount = dexQuery.data?.length ?? 0;
  const isSearching = searchText !== null;

  const actions = (
    <>
      <IconButton
        icon={ScanSearch}
        label="Identify a species"
        variant="onDark"
        onPress={() => navigation.navigate('Identify', undefined, { pop: true })}
      />
      <IconButton
        icon={isSearching ? X : Search}
        label={isSearching ? 'Close search' : 'Search'}
        variant="onDark"
        onPress={() => setSearchText(isSearching ? null : '')}
      />
    </>
  );

  return (
    <ScreenLayout
      title="Field Dex"
      subtitle={dexQuery.data && `${formatNumber(speciesCount)} species collected`}
      actions={speciesCount > 0 && actions}
    >
      <QueryBoundary query={dexQuery} skeleton={<DexSkeleton />}>
        {entries =>
          entries.length === 0 ? (
            <EmptyDex />
          ) : (
            <>
              {isSearching && (
                <View style={styles.search}>
                  <InputField
                    label="Search your species"
                    isLabelHidden
                    icon={Search}
                    placeholder="Common or scientific name"
                    autoFocus
                    autoCorrect={false}
                    returnKeyType="search"
                    value={searchText}
                    onChangeText={setSearchText}
                  />
                </View>
              )}
              <DexGrid entries={entries} searchText={searchText} onRefresh={dexQuery.refetch} />
            </>
          )
        }
      </QueryBoundary>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
