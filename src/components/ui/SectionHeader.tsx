import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Stack';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps) {
  return (
    <Row justify="space-between" gap="sm">
      <AppText variant="heading" role="heading" style={caption === undefined && styles.text}>
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textMuted" align="right" style={styles.text}>
          {caption}
        </AppText>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
