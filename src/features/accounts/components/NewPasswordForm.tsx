import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ActionButton, Card, ErrorNotice, FormInput } from '@/components/ui';
import { passwordSchema } from '@domain/accounts/signIn';

import { StepIntroduction } from './StepIntroduction';

interface NewPasswordFormProps {
  message: string;
  submitLabel: string;
  submission: { mutate: (password: string) => void; isPending: boolean; error: Error | null };
}

const formSchema = z.object({ password: passwordSchema });

export function NewPasswordForm({ message, submitLabel, submission }: NewPasswordFormProps) {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });
  const submitForm = form.handleSubmit(({ password }) => submission.mutate(password));

  return (
    <>
      <StepIntroduction icon={KeyRound} title="Choose a new password" message={message} />
      <Card gap="lg">
        <FormInput
          control={form.control}
          name="password"
          label="New password"
          hint="At least 8 characters."
          icon={Lock}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="new-password"
          onSubmitEditing={() => void submitForm()}
        />
        <ErrorNotice error={submission.error} />
        <ActionButton
          label={submitLabel}
          isLoading={submission.isPending}
          onPress={() => void submitForm()}
        />
      </Card>
    </>
  );
}
