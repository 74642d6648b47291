import { StyleSheet } from 'react-native';

import { SNAPSHOT_ICONS } from '@/components/snapshotIcons';
import { AppText, Column, Divider, Row, Tag, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import type { ChatMessage, Citation } from '@domain/advisors/chat';
import { formatUtcDate } from '@domain/format/dates';
import { SNAPSHOT_KIND_LABELS } from '@domain/snapshots/kinds';

import { AnswerMarkdown } from './AnswerMarkdown';
import { AdvisorBubble } from './MessageBubbles';

interface AdvisorAnswerProps {
  answer: ChatMessage;
  onSelectCitation: (citation: Citation) => void;
}

/** Formats "Drought · 5 Jan". A day keeps its year only when the answer is from another year. */
function formatCitationLabel({ kind, date }: Citation, answeredAtMs: number): string {
  const shortDate = date.replace(` ${formatUtcDate(answeredAtMs, 'yyyy')}`, '');
  return `${SNAPSHOT_KIND_LABELS[kind]} · ${shortDate}`;
}

export function AdvisorAnswer({ answer, onSelectCitation }: AdvisorAnswerProps) {
  const { text, citations, createdAtMs } = answer;

  return (
    <AdvisorBubble>
      <AnswerMarkdown markdown={text} />
      <Divider />
      <Column>
        <AppText variant="caption" color="textMuted">
          {citations.length > 0 ? 'Based on' : 'This answer cites none of this field’s data.'}
        </AppText>
        <Row wrap style={styles.chips}>
          {citations.map(citation => (
            <Touchable
              key={citation.kind}
              onPress={() => onSelectCitation(citation)}
              style={styles.chip}
            >
              <Tag
                icon={SNAPSHOT_ICONS[citation.kind]}
                label={formatCitationLabel(citation, createdAtMs)}
                style={styles.tag}
              />
            </Touchable>
          ))}
        </Row>
      </Column>
    </AdvisorBubble>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
  chip: { minHeight: MIN_TOUCH_SIZE, marginBottom: -spacing.sm, justifyContent: 'center' },
  tag: { minHeight: 32, paddingHorizontal: spacing.md },
});
