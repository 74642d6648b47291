import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, TONES, type Tone } from '@/theme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Stack';

interface MessagePanelProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, failed, offline or denied state, centered in the space that it is given. */
export function MessagePanel({
  icon,
  title,
  message,
  tone = 'green',
  children,
}: MessagePanelProps) {
  return (
    <Column align="center" justify="center" gap="sm" style={styles.panel}>
      <View style={[styles.ring, { borderColor: colors[TONES[tone].background] }]}>
        <IconTile icon={icon} tone={tone} size={80} shape="circle" />
      </View>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText variant="body" color="textSecondary" align="center">
        {message}
      </AppText>
      <Column gap="md" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, padding: spacing.xl },
  ring: {
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  actions: { alignSelf: 'stretch', marginTop: spacing.md },
});
