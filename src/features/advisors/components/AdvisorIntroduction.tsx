import { StyleSheet } from 'react-native';

import { AppText, Card, Column } from '@/components/ui';
import { spacing } from '@/theme';
import type { Agent } from '@domain/advisors/agent';

import { ADVISOR_PROFILES } from '../advisorProfiles';
import { AdvisorBanner } from './AdvisorBanner';

export function AdvisorIntroduction({ agent }: { agent: Agent }) {
  return (
    <Card padding="none">
      <AdvisorBanner agent={agent} />
      <Column gap="xs" style={styles.text}>
        <AppText variant="heading" role="heading">
          {`Ask me about ${ADVISOR_PROFILES[agent].topics.toLowerCase()}`}
        </AppText>
        <AppText color="textSecondary">
          I’m an AI. I read this field’s data, scores and plan, and show what each answer is based
          on. I can be wrong, so check big decisions with someone local.
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { padding: spacing.lg },
});
