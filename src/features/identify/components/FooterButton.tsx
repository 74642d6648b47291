import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui';
import { spacing } from '@/theme';

/** One of the buttons that share the footer row of a `ResultLayout`. */
export function FooterButton(props: Omit<ComponentProps<typeof ActionButton>, 'style'>) {
  return <ActionButton {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
