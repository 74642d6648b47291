import { StyleSheet } from 'react-native';

import { AppText, Column, Notice, Touchable } from '@/components/ui';
import { useSnapshots } from '@/hooks/useSnapshots';
import { colors, MIN_TOUCH_SIZE, spacing } from '@/theme';
import type { Agent } from '@domain/advisors/agent';
import type { ChatMessage } from '@domain/advisors/chat';
import { listMissingKinds } from '@domain/advisors/missingKinds';
import { listSuggestedQuestions } from '@domain/advisors/suggestedQuestions';
import type { Field } from '@domain/fields/field';
import { SNAPSHOT_KIND_LABELS } from '@domain/snapshots/kinds';
import { selectLandData } from '@domain/snapshots/snapshot';

interface SuggestedQuestionsProps {
  field: Field;
  agent: Agent;
  messages: ChatMessage[];
  onSelect: (question: string) => void;
}

/** The questions not asked yet, after a warning about data that the advisor lacks. */
export function SuggestedQuestions({ field, agent, messages, onSelect }: SuggestedQuestionsProps) {
  const { query, snapshots } = useSnapshots(field);
  if (!query.data) return null;

  const landData = selectLandData(snapshots, field.boundaryVersion);
  const missingLabels = listMissingKinds(agent, landData).map(kind => SNAPSHOT_KIND_LABELS[kind]);
  const questions = listSuggestedQuestions(agent, landData)
    .filter(question => !messages.some(message => message.text.startsWith(question)))
    .slice(0, messages.length === 0 ? 3 : 2);

  return (
    <Column gap="sm">
      {missingLabels.length > 0 && (
        <Notice
          title={`Missing data: ${missingLabels.join(', ').toLowerCase()}`}
          message="Advice that depends on it will be general."
        />
      )}
      {questions.map(question => (
        <Touchable key={question} onPress={() => onSelect(question)} style={styles.question}>
          <AppText variant="smallMedium" color="primary">
            {question}
          </AppText>
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.primaryMuted,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.card,
  },
});
