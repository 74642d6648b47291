import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';

import { classifyError } from '@/api/errors';
import { ActionButton, ErrorNotice, showToast } from '@/components/ui';
import { useCallable } from '@/hooks/useCallable';
import { useBackend } from '@/hooks/useDependencies';
import { useNowMs } from '@/hooks/useNowMs';
import {
  requestSignInCodeContract,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_RESEND_INTERVAL_MS,
} from '@domain/accounts/signIn';
import { SECOND_MS } from '@domain/time';

import { signInWithCode } from '../services/signIn';
import { CodeBoxes } from './CodeBoxes';
import { StepIntroduction } from './StepIntroduction';

interface CodeFormProps {
  email: string;
  /** Becomes the account's password when the code is correct. */
  password: string | null;
  onSubmit?: () => void;
  onSignedIn?: () => void;
  onError?: () => void;
}

/** Signs in with the code that was mailed to `email`. */
export function CodeForm({ email, password, onSubmit, onSignedIn, onError }: CodeFormProps) {
  const backend = useBackend();
  const nowMs = useNowMs(SECOND_MS);
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const elapsedMs = Math.max(0, nowMs - sentAtMs);
  const resendDelaySeconds = Math.ceil((SIGN_IN_CODE_RESEND_INTERVAL_MS - elapsedMs) / SECOND_MS);

  const signIn = useMutation({
    mutationFn: (completeCode: string) =>
      signInWithCode(backend, { email, code: completeCode, password }),
    onMutate: onSubmit,
    onSuccess: onSignedIn,
    onError(error) {
      if (classifyError(error) === 'refused') setCode('');
      onError?.();
    },
  });
  const resend = useCallable(requestSignInCodeContract, {
    onMutate: signIn.reset,
    onSuccess() {
      setCode('');
      setSentAtMs(Date.now());
      showToast('We sent a new code.');
    },
  });

  function handleCodeChange(nextCode: string) {
    if (signIn.isPending) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) signIn.mutate(nextCode);
  }

  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  return (
    <>
      <StepIntroduction
        icon={MailCheck}
        title="Check your e-mail"
        message={`We sent a six-digit code to ${email}. It works for 10 minutes.`}
      />
      <CodeBoxes
        code={code}
        isInvalid={signIn.isError && code === ''}
        onChange={handleCodeChange}
      />
      <ErrorNotice error={signIn.error ?? resend.error} />
      <ActionButton
        label={isComplete ? 'Continue' : 'Enter all six digits'}
        isDisabled={!isComplete}
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate(code)}
      />
      <ActionButton
        label={
          resendDelaySeconds > 0 ? `Send a new code in ${resendDelaySeconds} s` : 'Send a new code'
        }
        variant="text"
        size="compact"
        isDisabled={resendDelaySeconds > 0}
        isLoading={resend.isPending}
        onPress={() => resend.mutate({ email })}
      />
    </>
  );
}
