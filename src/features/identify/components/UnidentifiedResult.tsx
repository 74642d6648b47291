import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MessagePanel } from '@/components/ui';
import { SCREEN_MARGIN, spacing } from '@/theme';

import type { IdentificationSubject } from '../hooks/useIdentification';
import type { Explanation } from './explanations';
import { ResultLayout } from './ResultLayout';

interface UnidentifiedResultProps {
  subject: IdentificationSubject;
  explanation: Explanation;
  footer: ReactNode;
  /** A further action, below the explanation. */
  children?: ReactNode;
}

export function UnidentifiedResult({
  subject,
  explanation,
  footer,
  children,
}: UnidentifiedResultProps) {
  return (
    <ResultLayout subject={subject} footer={footer}>
      <View style={styles.panel}>
        <MessagePanel {...explanation}>{children}</MessagePanel>
      </View>
    </ResultLayout>
  );
}

const styles = StyleSheet.create({
  // The panel has its own padding.
  panel: { flexGrow: 1, marginHorizontal: -SCREEN_MARGIN, marginVertical: -spacing.lg },
});
