import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Column,
  IconTile,
  Row,
  SkeletonBlock,
  SkeletonGroup,
} from '@/components/ui';
import { useNowMs } from '@/hooks/useNowMs';
import { AGENT_LABELS, type Agent } from '@domain/advisors/agent';

import { ADVISOR_PROFILES } from '../advisorProfiles';
import { formatMessageTime } from '../formatMessageTime';
import { useLatestAnswers } from '../hooks/useLatestAnswers';
import { extractFirstParagraph } from '../markdownParser';

interface RecentChatsProps {
  fieldId: string;
  onSelect: (agent: Agent) => void;
}

export function RecentChats({ fieldId, onSelect }: RecentChatsProps) {
  const nowMs = useNowMs();
  const { answers, isLoading } = useLatestAnswers(fieldId);

  if (answers.length === 0) {
    return isLoading ? (
      <SkeletonGroup>
        <SkeletonBlock height={74} radius="card" />
      </SkeletonGroup>
    ) : (
      <Card>
        <AppText color="textSecondary">
          Choose an advisor to start. Other members of this field can’t see your chats.
        </AppText>
      </Card>
    );
  }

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
