import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useBackend } from '@/hooks/useDependencies';
import type { SignInParamList, SignInScreenProps } from '@/navigation/types';

import { ensureSignInCode } from '../services/signIn';

/** A mutation that mails a code and then opens the code screen. */
export function useCodeRequest() {
  const backend = useBackend();
  const navigation = useNavigation<SignInScreenProps<'Welcome'>['navigation']>();
  return useMutation({
    mutationFn: (params: SignInParamList['Code']) => ensureSignInCode(backend, params.email),
    onSuccess: (_, params) => navigation.navigate('Code', params),
  });
}
