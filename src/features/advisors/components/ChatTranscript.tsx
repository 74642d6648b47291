import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { AppText, Column, ScreenScroll } from '@/components/ui';
import { useNowMs } from '@/hooks/useNowMs';
import { SCREEN_MARGIN, spacing } from '@/theme';
import type { Agent } from '@domain/advisors/agent';
import type { ChatMessage, Citation } from '@domain/advisors/chat';
import type { Field } from '@domain/fields/field';

import { formatMessageTime } from '../formatMessageTime';
import type { AdvisorChat } from '../hooks/useAdvisorChat';
import { AdvisorAnswer } from './AdvisorAnswer';
import { AdvisorIntroduction } from './AdvisorIntroduction';
import { CitationSheet } from './CitationSheet';
import { QuestionBubble } from './MessageBubbles';
import { OpenQuestionStatus } from './OpenQuestionStatus';
import { SuggestedQuestions } from './SuggestedQuestions';

interface ChatTranscriptProps {
  field: Field;
  agent: Agent;
  /** Newest first. */
  messages: ChatMessage[];
  chat: AdvisorChat;
}

export function ChatTranscript({ field, agent, messages, chat }: ChatTranscriptProps) {
  const { openQuestion, canSend, sendQuestion } = chat;
  const nowMs = useNowMs();
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const [citation, setCitation] = useState<Citation | null>(null);

  const openQuestionText = openQuestion?.text;
  useEffect(() => {
    if (openQuestionText) listRef.current?.scrollToOffset({ offset: 0 });
  }, [openQuestionText]);

  function renderMessage({ item: message, index }: ListRenderItemInfo<ChatMessage>) {
    const isFirstOfDay = !isSameDay(message.createdAtMs, messages[index + 1]?.createdAtMs ?? 0);
    return (
      <Column gap="md" style={styles.message}>
        {isFirstOfDay && (
          <AppText variant="caption" color="textMuted" align="center">
            {formatMessageTime(message.createdAtMs, nowMs)}
          </AppText>
        )}
        {message.role === 'user' ? (
          <QuestionBubble text={message.text} />
        ) : (
          <AdvisorAnswer answer={message} onSelectCitation={setCitation} />
        )}
      </Column>
    );
  }

  const threadFooter = (
    <>
      {openQuestion && (
        <OpenQuestionStatus
          question={openQuestion}
          canRetry={canSend}
          onRetry={() => sendQuestion(openQuestion.text)}
        />
      )}
      {!openQuestion && canSend && (
        <SuggestedQuestions
          field={field}
          agent={agent}
          messages={messages}
          onSelect={sendQuestion}
        />
      )}
    </>
  );

  if (messages.length === 0 && !openQuestion) {
    return (
      <ScreenScroll>
        <AdvisorIntroduction agent={agent} />
        {threadFooter}
      </ScreenScroll>
    );
  }

  return (
    <>
      {/* An inverted list keeps its newest message in view when the keyboard opens. */}
      <FlatList
        ref={listRef}
        inverted
        data={messages}
        keyExtractor={message => message.id}
        renderItem={renderMessage}
        ListHeaderComponent={threadFooter}
        onEndReached={chat.loadEarlierMessages}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {citation && (
        <CitationSheet fieldId={field.id} citation={citation} onClose={() => setCitation(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
  },
  message: { paddingBottom: spacing.md },
});
