import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, ListRow, Row, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOfflinePlan } from '@/hooks/usePlan';
import { useScores } from '@/hooks/useScores';
import { colors, SCREEN_MARGIN, spacing } from '@/theme';
import type { Field } from '@domain/fields/field';

const SHORTCUTS = [
  { routeName: 'Scores', label: 'Scores', icon: ChartNoAxesColumn },
  { routeName: 'Advisors', label: 'Advisors', icon: MessagesSquare },
  { routeName: 'Plan', label: 'Plan', icon: ListChecks },
  { routeName: 'FieldJournal', label: 'Journal', icon: NotebookPen },
  { routeName: 'Members', label: 'Members', icon: UsersRound },
] as const;

export function FieldShortcuts({ field }: { field: Field }) {
  const navigation = useAppNavigation();
  // Persists the scores and the plan, so that their screens open offline.
  useScores(field);
  useOfflinePlan(field.id);

  return (
    <>
      <Row style={[styles.band, styles.shortcuts]}>
        {SHORTCUTS.map(({ routeName, label, icon }) => (
          <Touchable
            key={routeName}
            aria-label={label}
            onPress={() => navigation.navigate(routeName, { fieldId: field.id })}
            style={styles.shortcut}
          >
            <IconTile icon={icon} size={44} shape="circle" />
            <AppText variant="captionMedium" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <View style={[styles.band, styles.report]}>
        <ListRow
          title="Field report"
          subtitle="Your land and work in one PDF"
          leading={<IconTile icon={FileText} tone="gold" size={36} />}
          onPress={() => navigation.navigate('FieldReport', { fieldId: field.id })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  band: { borderBottomWidth: 1, borderBottomColor: colors.divider, backgroundColor: colors.card },
  shortcuts: { paddingHorizontal: spacing.sm },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  report: { paddingHorizontal: SCREEN_MARGIN },
});
