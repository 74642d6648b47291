import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  InputField,
  MessagePanel,
  OfflinePanel,
  QueryBoundary,
  ScreenScroll,
  SkeletonRows,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { colors, SCREEN_MARGIN, spacing } from '@/theme';
import { toSearchTerm } from '@domain/accounts/searchTerms';
import type { User } from '@domain/accounts/user';

import { useUserSearch } from '../hooks/useUserSearch';
import { UserSectionList } from './UserSectionList';

const MAX_SEARCH_TEXT_LENGTH = 60;

interface SearchResultsProps {
  searchTerm: string;
  renderTrailing: (user: User) => ReactNode;
}

function SearchResults({ searchTerm, renderTrailing }: SearchResultsProps) {
  const searchQuery = useUserSearch(searchTerm);
  if (!useIsOnline()) return <OfflinePanel message="Reconnect to search for people." />;
  return (
    <QueryBoundary query={searchQuery} skeleton={<SkeletonRows rowCount={3} />}>
      {users =>
        users.length > 0 ? (
          <UserSectionList
            sections={[{ title: 'People', users, renderTrailing }]}
            onRefresh={searchQuery.refetch}
          />
        ) : (
          <ScreenScroll>
            <MessagePanel
              icon={SearchX}
              tone="neutral"
              title="No one found"
              message="Check the spelling, or ask for their handle. It’s on their Profile tab."
            />
          </ScreenScroll>
        )
      }
    </QueryBoundary>
  );
}

interface UserSearchProps extends Pick<SearchResultsProps, 'renderTrailing'> {
  autoFocus?: boolean;
  /** Shown while the search box is empty. */
  children: ReactNode;
}

export function UserSearch({ renderTrailing, autoFocus, children }: UserSearchProps) {
  const [text, setText] = useState('');
  const searchTerm = toSearchTerm(text);
  return (
    <>
      <View style={styles.searchBar}>
        <InputField
          label="Search people"
          isLabelHidden
          icon={Search}
          placeholder="Name or @handle"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={autoFocus}
          enterKeyHint="search"
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      {searchTerm === '' ? (
        children
      ) : (
        <SearchResults searchTerm={searchTerm} renderTrailing={renderTrailing} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
});
