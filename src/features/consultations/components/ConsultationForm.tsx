import { zodResolver } from '@hookform/resolvers/zod';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import {
  ActionButton,
  AppText,
  Card,
  Column,
  ErrorNotice,
  FormInput,
  IconTile,
  Notice,
  Row,
  ScreenLayout,
  ScreenScroll,
  Tag,
} from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useCallable } from '@/hooks/useCallable';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useField } from '@/hooks/useFields';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  consultationMessageSchema,
  requestConsultationContract,
} from '@domain/consultations/consultation';
import { CONSULTATION_COST_POINTS } from '@domain/points/points';

import { useFieldSummary } from '../hooks/useFieldSummary';
import { FieldAttachment } from './FieldAttachment';

const formSchema = z.object({ message: consultationMessageSchema });

export function ConsultationForm() {
  const { email } = useAccount();
  const isOnline = useIsOnline();
  const [requestId] = useState(() => createUuid());
  const [fieldId, setFieldId] = useState<string | null>(null);
  const field = useField(fieldId);
  const summaryQuery = useFieldSummary(field);
  const request = useCallable(requestConsultationContract);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { message: '' } });
  useDiscardGuard({
    hasUnsavedWork: form.formState.isDirty && !request.isSuccess,
    title: 'Discard this request?',
    message: request.isPending
      ? 'It’s being sent now, so it may still arrive and use your points.'
      : 'It hasn’t been sent, and you keep your points.',
  });

  const attachment =
    field && summaryQuery.data ? { id: field.id, summary: summaryQuery.data } : null;
  const isSummaryMissing = field !== null && attachment === null;
  const submitForm = form.handleSubmit(({ message }) =>
    request.mutate({ requestId, message, field: attachment }),
  );

  return (
    <ScreenLayout
      title="Consultation"
      footer={
        <>
          {!isOnline && (
            <Notice tone="amber" icon={CloudOff} message="Reconnect to send your request." />
          )}
          <ErrorNotice error={request.error} />
          <ActionButton
            label={isSummaryMissing ? 'Waiting for the summary' : 'Send request'}
            accessory={
              !isSummaryMissing && <Tag label={`${CONSULTATION_COST_POINTS} points`} tone="gold" />
            }
            isDisabled={!isOnline || isSummaryMissing}
            isLoading={request.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <ScreenScroll>
        <Card>
          <Row gap="md">
            <IconTile icon={MessagesSquare} tone="gold" size={48} />
            <Column flex={1}>
              <AppText variant="heading">Talk with an ecologist</AppText>
              <AppText color="textSecondary">
                A partner ecologist reads your request and writes back to set a time.
              </AppText>
            </Column>
          </Row>
        </Card>
        <FormInput
          control={form.control}
          name="message"
          label="What would you like help with?"
          placeholder="Your goals, and what you have tried"
          multiline
        />
        <FieldAttachment field={field} summaryQuery={summaryQuery} onChange={setFieldId} />
        <AppText variant="caption" color="textMuted">
          They also receive your name, your region and your e-mail, {email}. Your boundary and
          journal stay private.
        </AppText>
      </ScreenScroll>
    </ScreenLayout>
  );
}
