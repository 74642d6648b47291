import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  ActionButton,
  AppText,
  Card,
  ErrorNotice,
  FormInput,
  ScreenLayout,
  ScreenScroll,
  SegmentedControl,
} from '@/components/ui';
import { useBackend } from '@/hooks/useDependencies';
import type { SignInScreenProps } from '@/navigation/types';
import { emailSchema, passwordSchema } from '@domain/accounts/signIn';

import { EMAIL_INPUT_PROPS } from '../components/emailInputProps';
import { useCodeRequest } from '../hooks/useCodeRequest';
import { signInWithPassword } from '../services/signIn';

const MODES = [
  { value: 'signIn', label: 'I have an account' },
  { value: 'signUp', label: 'I’m new here' },
] as const;
type Mode = (typeof MODES)[number]['value'];

const formSchema = z.object({ email: emailSchema, password: passwordSchema });

export function PasswordSignInScreen({ route }: SignInScreenProps<'Password'>) {
  const backend = useBackend();
  const [mode, setMode] = useState<Mode>('signIn');
  const isSignUp = mode === 'signUp';
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: route.params.email, password: '' },
  });
  const codeRequest = useCodeRequest();
  const signIn = useMutation({
    mutationFn: ({ email, password }: z.infer<typeof formSchema>) =>
      signInWithPassword(backend, email, password),
  });

  const submitForm = form.handleSubmit(credentials => {
    if (isSignUp) codeRequest.mutate({ ...credentials, isPasswordReset: false });
    else signIn.mutate(credentials);
  });

  async function requestPasswordReset() {
    signIn.reset();
    if (!(await form.trigger('email'))) return;
    const email = emailSchema.parse(form.getValues('email'));
    codeRequest.mutate({ email, password: null, isPasswordReset: true });
  }

  function handleModeChange(nextMode: Mode) {
    signIn.reset();
    codeRequest.reset();
    setMode(nextMode);
  }

  return (
    <ScreenLayout title={isSignUp ? 'Create an account' : 'Sign in with a password'}>
      <ScreenScroll>
        <SegmentedControl options={MODES} value={mode} onChange={handleModeChange} />
        <Card gap="lg">
          <FormInput {...EMAIL_INPUT_PROPS} control={form.control} name="email" />
          <FormInput
            control={form.control}
            name="password"
            label="Password"
            hint={isSignUp ? 'At least 8 characters.' : undefined}
            icon={Lock}
            secureTextEntry
            autoCapitalize="none"
            autoComplete={isSignUp ? 'new-password' : 'current-password'}
            enterKeyHint="go"
            onSubmitEditing={() => void submitForm()}
          />
          <ErrorNotice error={signIn.error ?? codeRequest.error} />
          <ActionButton
            label={isSignUp ? 'Create account' : 'Sign in'}
            isLoading={isSignUp ? codeRequest.isPending : signIn.isPending}
            onPress={() => void submitForm()}
          />
        </Card>
        {isSignUp ? (
          <AppText color="textSecondary" align="center">
            We’ll e-mail you a code to confirm the address.
          </AppText>
        ) : (
          <ActionButton
            label="Forgot password?"
            variant="text"
            size="compact"
            isLoading={codeRequest.isPending}
            onPress={() => void requestPasswordReset()}
          />
        )}
      </ScreenScroll>
    </ScreenLayout>
  );
}
