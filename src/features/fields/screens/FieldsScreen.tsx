import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { ImageryCredit } from '@/components/map/ImageryAttribution';
import { Column, IconButton, QueryBoundary, ScreenLayout, usePullToRefresh } from '@/components/ui';
import { InvitationList } from '@/features/members/components/InvitationList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFieldsQuery } from '@/hooks/useFields';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SCREEN_MARGIN, spacing } from '@/theme';
import type { EditorMode } from '@domain/fields/fieldDraft';

import { DraftList } from '../components/DraftList';
import { EmptyFields } from '../components/EmptyFields';
import { FieldCard, FieldListSkeleton } from '../components/FieldCard';
import { IdentifyCard } from '../components/IdentifyCard';

const COMPACT_LIST_HEIGHT = 560;
/** A new field is added at the top, where it must come into view. */
const SCROLL_ANCHORING = { disabled: true };

function CardSeparator() {
  return <View style={styles.separator} />;
}

export function FieldsScreen() {
  const navigation = useAppNavigation();
  const fieldsQuery = useFieldsQuery();
  const refreshControl = usePullToRefresh(fieldsQuery.refetch);
  const { height, handleLayout } = useLayoutSize();
  const fields = fieldsQuery.data ?? [];
  const openEditor = (mode: EditorMode) => navigation.navigate('MapEditor', { mode });

  return (
    <ScreenLayout
      title="Fields"
      isRoot
      actions={
        <IconButton
          icon={Plus}
          label="Add a field"
          variant="light"
          size={36}
          onPress={() => openEditor('draw')}
        />
      }
    >
      <Column flex={1} onLayout={handleLayout}>
        <FlashList
          data={fields}
          keyExtractor={field => field.id}
          renderItem={({ item: field }) => (
            <FieldCard
              field={field}
              onPress={() => navigation.navigate('FieldDetail', { fieldId: field.id })}
            />
          )}
          ItemSeparatorComponent={CardSeparator}
          ListHeaderComponent={
            <Column gap="md" style={styles.header}>
              <InvitationList />
              <IdentifyCard onPress={() => navigation.navigate('Identify')} />
              <DraftList />
            </Column>
          }
          ListEmptyComponent={
            <QueryBoundary query={fieldsQuery} skeleton={<FieldListSkeleton />}>
              {() => <EmptyFields isCompact={height < COMPACT_LIST_HEIGHT} onStart={openEditor} />}
            </QueryBoundary>
          }
          ListFooterComponent={fields.length > 0 ? <ImageryCredit /> : null}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        />
      </Column>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.lg },
  header: { paddingBottom: spacing.md },
  separator: { height: spacing.md },
});
