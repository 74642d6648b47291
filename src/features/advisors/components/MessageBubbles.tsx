import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

export function QuestionBubble({ text }: { text: string }) {
  return (
    <View style={styles.question}>
      <AppText selectable color="textOnDark" aria-label={`You asked: ${text}`}>
        {text}
      </AppText>
    </View>
  );
}

export function AdvisorBubble({ children }: { children: ReactNode }) {
  return (
    <Card gap="md" style={styles.advisor}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderBottomRightRadius: radii.mark,
    backgroundColor: colors.primary,
  },
  advisor: { marginRight: spacing.lg, borderBottomLeftRadius: radii.mark },
});
