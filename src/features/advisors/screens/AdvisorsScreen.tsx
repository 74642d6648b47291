import { FieldGate } from '@/components/FieldGate';
import { AppText, Card, Column, ScreenLayout, ScreenScroll, SectionHeader } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { RootStackScreenProps } from '@/navigation/types';
import type { Agent } from '@domain/advisors/agent';
import type { Field } from '@domain/fields/field';

import { AdvisorGrid } from '../components/AdvisorGrid';
import { ChatAvailabilityNotice } from '../components/ChatAvailabilityNotice';
import { RecentChats } from '../components/RecentChats';
import { useChatQuota } from '../hooks/useChatQuota';
import { useLatestAnswers } from '../hooks/useLatestAnswers';

export function AdvisorsScreen({ route }: RootStackScreenProps<'Advisors'>) {
  return (
    <FieldGate fieldId={route.params.fieldId}>{field => <AdvisorPicker field={field} />}</FieldGate>
  );
}

function AdvisorPicker({ field }: { field: Field }) {
  const navigation = useAppNavigation();
  const { remainingLabel } = useChatQuota();
  const latestAnswers = useLatestAnswers(field.id);

  function handleSelect(agent: Agent) {
    navigation.navigate('AdvisorChat', { fieldId: field.id, agent });
  }

  return (
    <ScreenLayout title="Advisors" subtitle={field.name}>
      <ScreenScroll>
        <Column>
          <AppText variant="title" role="heading">
            Who would you like to ask?
          </AppText>
          <AppText color="textSecondary">AI advisors that answer from this field’s data.</AppText>
        </Column>
        <ChatAvailabilityNotice />
        <AdvisorGrid onSelect={handleSelect} />
        <SectionHeader title="Recent chats" caption={remainingLabel} />
        <RecentChats answers={latestAnswers} onSelect={handleSelect} />
        {latestAnswers.length === 0 && (
          <Card>
            <AppText color="textSecondary">
              Choose an advisor to start. Other members of this field can’t see your chats.
            </AppText>
          </Card>
        )}
      </ScreenScroll>
    </ScreenLayout>
  );
}
