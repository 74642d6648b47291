import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet } from 'react-native';

import { ActionButton, AppText, Row } from '@/components/ui';
import { useNowMs } from '@/hooks/useNowMs';
import { SCREEN_MARGIN, spacing } from '@/theme';
import { formatAge } from '@domain/format/dates';

interface LandDataHeaderProps {
  lastIngestAtMs: number | null;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function LandDataHeader({ lastIngestAtMs, isRefreshing, onRefresh }: LandDataHeaderProps) {
  const nowMs = useNowMs();
  return (
    <Row style={styles.header}>
      <Row flex={1} wrap align="baseline" style={styles.titles}>
        <AppText variant="heading" role="heading">
          Land data
        </AppText>
        {lastIngestAtMs !== null && (
          <AppText variant="caption" color="textMuted">
            Updated {formatAge(lastIngestAtMs, nowMs)}
          </AppText>
        )}
      </Row>
      <ActionButton
        label="Refresh"
        variant="text"
        size="compact"
        icon={RefreshCw}
        isLoading={isRefreshing}
        onPress={onRefresh}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  titles: { columnGap: spacing.sm },
});
