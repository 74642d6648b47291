import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Divider, Row, SectionHeader } from '@/components/ui';
import { spacing } from '@/theme';
import type { Fact } from '@domain/snapshots/presentation/snapshotSummary';

interface SectionProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function DetailSection({ title, caption, children }: SectionProps) {
  return (
    <Column gap="sm" style={styles.section}>
      <SectionHeader title={title} caption={caption} />
      <Card gap="md">{children}</Card>
    </Column>
  );
}

/** A section whose children are rows, with a divider between them. */
export function RowSection({ title, caption, children }: SectionProps) {
  return (
    <Column gap="sm" style={styles.section}>
      <SectionHeader title={title} caption={caption} />
      <Card padding="rows">
        {Children.map(children, (row, index) => (
          <Fragment>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

export function FactRow({ label, value }: Fact) {
  return (
    <Row accessible gap="lg" justify="space-between" style={styles.factRow}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="smallStrong" align="right" style={styles.factValue}>
        {value}
      </AppText>
    </Row>
  );
}

export function FactSection({ facts }: { facts: readonly Fact[] }) {
  return (
    <RowSection title="In figures">
      {facts.map(fact => (
        <FactRow key={fact.label} {...fact} />
      ))}
    </RowSection>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  factRow: { paddingVertical: spacing.md },
  factValue: { flexShrink: 1 },
});
