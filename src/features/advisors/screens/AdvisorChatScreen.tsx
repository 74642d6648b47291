import { FieldGate } from '@/components/FieldGate';
import { IconTile, QueryBoundary, ScreenLayout } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { RootStackScreenProps } from '@/navigation/types';
import { AGENT_LABELS, type Agent } from '@domain/advisors/agent';
import type { Field } from '@domain/fields/field';

import { ADVISOR_PROFILES } from '../advisorProfiles';
import { ChatComposer } from '../components/ChatComposer';
import { ChatSkeleton } from '../components/ChatSkeleton';
import { ChatTranscript } from '../components/ChatTranscript';
import { useAdvisorChat } from '../hooks/useAdvisorChat';

export function AdvisorChatScreen({ route: { params } }: RootStackScreenProps<'AdvisorChat'>) {
  return (
    <FieldGate fieldId={params.fieldId}>
      {field => <FieldChat key={params.agent} field={field} agent={params.agent} />}
    </FieldGate>
  );
}

function FieldChat({ field, agent }: { field: Field; agent: Agent }) {
  const chat = useAdvisorChat(field.id, agent);
  const { icon, tone } = ADVISOR_PROFILES[agent];
  useDiscardGuard({
    hasUnsavedWork: chat.draft.trim() !== '',
    title: 'Discard your question?',
    message: 'It hasn’t been sent yet.',
  });

  return (
    <ScreenLayout
      title={AGENT_LABELS[agent]}
      subtitle={`AI advisor · ${field.name}`}
      titleAccessory={<IconTile icon={icon} tone={tone} shape="circle" />}
      footer={<ChatComposer chat={chat} />}
    >
      <QueryBoundary query={chat.messagesQuery} skeleton={<ChatSkeleton />}>
        {messages => <ChatTranscript field={field} agent={agent} messages={messages} chat={chat} />}
      </QueryBoundary>
    </ScreenLayout>
  );
}
