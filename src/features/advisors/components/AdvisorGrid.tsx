import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Row } from '@/components/ui';
import { spacing } from '@/theme';
import { AGENT_LABELS, agentSchema, type Agent } from '@domain/advisors/agent';

import { ADVISOR_PROFILES } from '../advisorProfiles';
import { AdvisorBanner } from './AdvisorBanner';

export function AdvisorGrid({ onSelect }: { onSelect: (agent: Agent) => void }) {
  return (
    <Row wrap gap="md" align="stretch">
      {agentSchema.options.map(agent => (
        <Card
          key={agent}
          padding="none"
          accessibilityLabel={`${AGENT_LABELS[agent]}. ${ADVISOR_PROFILES[agent].topics}`}
          onPress={() => onSelect(agent)}
          style={styles.card}
        >
          <AdvisorBanner agent={agent} />
          <Column gap="xs" style={styles.text}>
            {/* Above this scale, "Conservation" is wider than the card on a small phone. */}
            <AppText variant="subheading" maxFontSizeMultiplier={1.15}>
              {AGENT_LABELS[agent]}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {ADVISOR_PROFILES[agent].topics}
            </AppText>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%' },
  text: { padding: spacing.md },
});
