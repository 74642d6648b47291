import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { AppText, Row } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

export function Footnote({ text }: { text: string }) {
  return (
    <Row gap="sm" align="flex-start" style={styles.footnote}>
      <Info size={16} color={colors.primary} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  footnote: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.page },
  text: { flex: 1 },
});
