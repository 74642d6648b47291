import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, usePullToRefresh } from '@/components/ui';
import { SCREEN_MARGIN, spacing } from '@/theme';
import type { User } from '@domain/accounts/user';

import { CardSegment } from './CardSegment';
import { UserRow } from './UserRow';

interface UserSection {
  title: string;
  users: readonly User[];
  renderTrailing: (user: User) => ReactNode;
}

interface UserSectionListProps {
  /** A section without users is omitted. */
  sections: readonly UserSection[];
  footer?: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function UserSectionList({ sections, footer, onRefresh }: UserSectionListProps) {
  const rows = sections.flatMap(section =>
    section.users.map((user, index) => ({ section, user, index })),
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={({ user }) => user.id}
      renderItem={({ item: { section, user, index } }) => (
        <>
          {index === 0 && (
            <View style={styles.header}>
              <SectionHeader title={section.title} />
            </View>
          )}
          <CardSegment index={index} rowCount={section.users.length}>
            {/* The key keeps a recycled cell from showing the pending request of another user. */}
            <UserRow key={user.id} user={user} trailing={section.renderTrailing(user)} />
          </CardSegment>
        </>
      )}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xxl },
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.lg },
});
