import { zodResolver } from '@hookform/resolvers/zod';
import Flag from 'lucide-react-native/icons/flag';
import { useController, useForm } from 'react-hook-form';

import {
  ActionButton,
  AppText,
  ErrorNotice,
  FormInput,
  ScreenLayout,
  ScreenScroll,
  SectionHeader,
  showToast,
} from '@/components/ui';
import { useCallable } from '@/hooks/useCallable';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { RootStackScreenProps } from '@/navigation/types';
import { reportContentContract, reportFormSchema } from '@domain/community/contentReport';

import { ReportReasonPicker } from '../components/ReportReasonPicker';

export function ReportContentScreen({ route, navigation }: RootStackScreenProps<'ReportContent'>) {
  const { target, authorName } = route.params;
  const form = useForm({ resolver: zodResolver(reportFormSchema), defaultValues: { details: '' } });
  const reason = useController({ control: form.control, name: 'reason' });
  const { allowLeaving } = useDiscardGuard({
    hasUnsavedWork: form.formState.dirtyFields.details === true,
    title: 'Discard this report?',
    message: 'It hasn’t been sent yet.',
  });
  const report = useCallable(reportContentContract);

  function handleSent() {
    showToast('Report sent. Thank you.');
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(values =>
    report.mutate({ ...values, target }, { onSuccess: handleSent }),
  );

  return (
    <ScreenLayout
      title={`Report ${target.type}`}
      subtitle={authorName}
      footer={
        <>
          <ErrorNotice error={report.error} />
          <ActionButton
            label="Send report"
            icon={Flag}
            isLoading={report.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <ScreenScroll>
        <SectionHeader title={`What’s wrong with this ${target.type}?`} />
        <ReportReasonPicker value={reason.field.value} onChange={reason.field.onChange} />
        {reason.fieldState.error && (
          <AppText variant="caption" color="redText" role="alert">
            {reason.fieldState.error.message}
          </AppText>
        )}
        <FormInput
          control={form.control}
          name="details"
          label="Details (optional)"
          hint={`Your report goes to the Wildacre team. ${authorName} isn’t told who sent it.`}
          multiline
        />
      </ScreenScroll>
    </ScreenLayout>
  );
}
