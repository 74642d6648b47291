import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, TextInput } from 'react-native';

import { AppText, Column, IconButton, Row } from '@/components/ui';
import { colors, MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing, textVariants } from '@/theme';
import { MAX_QUESTION_LENGTH, questionSchema } from '@domain/advisors/chat';
import { formatCount } from '@domain/format/numbers';

import type { AdvisorChat } from '../hooks/useAdvisorChat';
import { useChatQuota } from '../hooks/useChatQuota';
import { ChatAvailabilityNotice } from './ChatAvailabilityNotice';

export function ChatComposer({ chat }: { chat: AdvisorChat }) {
  const { draft, setDraft, canSend, sendQuestion } = chat;
  const { remainingLabel } = useChatQuota();
  const excessLength = draft.trim().length - MAX_QUESTION_LENGTH;

  return (
    <Column gap="sm">
      <ChatAvailabilityNotice />
      <Row gap="sm" align="flex-end">
        <TextInput
          multiline
          aria-label="Your question"
          placeholder="Ask about this field"
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={draft}
          onChangeText={setDraft}
          numberOfLines={draft === '' ? 1 : undefined}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="primary"
          isDisabled={!canSend || !questionSchema.safeParse(draft).success}
          onPress={() => sendQuestion(draft)}
        />
      </Row>
      <AppText
        variant="caption"
        color={excessLength > 0 ? 'redText' : 'textMuted'}
        align="center"
        aria-live="polite"
      >
        {excessLength > 0
          ? `Shorten your question by ${formatCount(excessLength, 'character')}.`
          : (remainingLabel ?? 'AI answers can be wrong')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textVariants.body,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md - 1,
    paddingBottom: spacing.md - 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.page,
    color: colors.text,
  },
});
