import { FieldGate } from '@/components/FieldGate';
import { AppText, Column, ScreenLayout, ScreenScroll, SectionHeader } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { RootStackScreenProps } from '@/navigation/types';
import type { Agent } from '@domain/advisors/agent';
import type { Field } from '@domain/fields/field';

import { AdvisorGrid } from '../components/AdvisorGrid';
import { ChatAvailabilityNotice } from '../components/ChatAvailabilityNotice';
import { RecentChats } from '../components/RecentChats';
import { useChatQuota } from '../hooks/useChatQuota';

export function AdvisorsScreen({ route }: RootStackScreenProps<'Advisors'>) {
  return (
    <FieldGate fieldId={route.params.fieldId}>{field => <AdvisorPicker field={field} />}</FieldGate>
  );
}

function AdvisorPicker({ field }: { field: Field }) {
  const navigation = useAppNavigation();
  const { remainingLabel } = useChatQuota();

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
        <RecentChats fieldId={field.id} onSelect={handleSelect} />
      </ScreenScroll>
    </ScreenLayout>
  );
}
