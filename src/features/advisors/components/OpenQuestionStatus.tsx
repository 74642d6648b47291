import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, Column, ErrorNotice, Row, SkeletonGroup } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

import type { OpenQuestion } from '../hooks/useAdvisorChat';
import { AdvisorBubble, QuestionBubble } from './MessageBubbles';

const DOT_OPACITIES = [1, 0.65, 0.35];

interface OpenQuestionStatusProps {
  question: OpenQuestion;
  canRetry: boolean;
  onRetry: () => void;
}

export function OpenQuestionStatus({ question, canRetry, onRetry }: OpenQuestionStatusProps) {
  return (
    <Column gap="md">
      <QuestionBubble text={question.text} />
      <ErrorNotice title="The advisor couldn’t answer" error={question.error} />
      {canRetry && (
        <ActionButton label="Retry" variant="outline" icon={RefreshCw} onPress={onRetry} />
      )}
      {!question.error && (
        <Column align="flex-start">
          <AdvisorBubble>
            <Row gap="md">
              <SkeletonGroup style={styles.dots}>
                {DOT_OPACITIES.map(opacity => (
                  <View key={opacity} style={[styles.dot, { opacity }]} />
                ))}
              </SkeletonGroup>
              <AppText color="textSecondary" aria-live="polite" style={styles.label}>
                Reading your field’s data…
              </AppText>
            </Row>
          </AdvisorBubble>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
