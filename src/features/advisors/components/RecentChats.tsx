import { StyleSheet } from 'react-native';

import { AppText, Card, Column, IconTile, Row } from '@/components/ui';
import { useNowMs } from '@/hooks/useNowMs';
import { AGENT_LABELS, type Agent } from '@domain/advisors/agent';
import type { ChatMessage } from '@domain/advisors/chat';

import { ADVISOR_PROFILES } from '../advisorProfiles';
import { formatMessageTime } from '../formatMessageTime';
import { extractFirstParagraph } from '../markdownParser';

interface RecentChatsProps {
  answers: ChatMessage[];
  onSelect: (agent: Agent) => void;
}

export function RecentChats({ answers, onSelect }: RecentChatsProps) {
  const nowMs = useNowMs();

  return answers.map(({ agent, text, createdAtMs }) => (
    <Card
      key={agent}
      accessibilityLabel={`Continue with the ${AGENT_LABELS[agent].toLowerCase()}`}
      onPress={() => onSelect(agent)}
    >
      <Row gap="md">
        <IconTile
          icon={ADVISOR_PROFILES[agent].icon}
          tone={ADVISOR_PROFILES[agent].tone}
          shape="circle"
        />
        <Column flex={1} gap="xxs">
          <Row gap="sm">
            <AppText variant="smallStrong" numberOfLines={1} style={styles.name}>
              {AGENT_LABELS[agent]}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {formatMessageTime(createdAtMs, nowMs)}
            </AppText>
          </Row>
          <AppText color="textSecondary" numberOfLines={1}>
            {extractFirstParagraph(text)}
          </AppText>
        </Column>
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
