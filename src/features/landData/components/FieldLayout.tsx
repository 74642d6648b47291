import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { HeroHeader } from '@/components/HeroHeader';
import { FocusedStatusBar, usePullToRefresh } from '@/components/ui';
import { FieldActionsSheet } from '@/features/fields/components/FieldActionsSheet';
import { useBottomInset } from '@/hooks/useBottomInset';
import { colors } from '@/theme';
import type { Field } from '@domain/fields/field';

import { FieldHero, HERO_COLLAPSE_OFFSET } from './FieldHero';

interface FieldLayoutProps {
  field: Field;
  regionName: string | null;
  onRefresh: () => Promise<void>;
  children: ReactNode;
}

/** A scrolling page under the hero of `field`, with its header and actions menu. */
export function FieldLayout({ field, regionName, onRefresh, children }: FieldLayoutProps) {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isActionsSheetOpen, setIsActionsSheetOpen] = useState(false);
  const refreshControl = usePullToRefresh(onRefresh);
  const bottomInset = useBottomInset();

  return (
    <View style={styles.screen}>
      <FocusedStatusBar background="dark" />
      <HeroHeader
        title={field.name}
        isCollapsed={isCollapsed}
        action={{
          icon: Ellipsis,
          label: 'Field actions',
          onPress: () => setIsActionsSheetOpen(true),
        }}
      />
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        scrollEventThrottle={16}
        onScroll={event => setIsCollapsed(event.nativeEvent.contentOffset.y > HERO_COLLAPSE_OFFSET)}
      >
        <FieldHero field={field} regionName={regionName} />
        {children}
      </ScrollView>
      <FieldActionsSheet
        field={field}
        isOpen={isActionsSheetOpen}
        onClose={() => setIsActionsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
