import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { AppText, Column, IconTile } from '@/components/ui';
import { spacing } from '@/theme';

interface StepIntroductionProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function StepIntroduction({ icon, title, message }: StepIntroductionProps) {
  return (
    <Column align="center" gap="xs" style={styles.introduction}>
      <IconTile icon={icon} size={64} shape="circle" />
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText variant="body" color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.sm },
  message: { alignSelf: 'stretch' },
});
