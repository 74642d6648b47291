import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { isRefusal } from '@/api/errors';
import { getUserQueryKey } from '@/api/queryKeys';
import { useCallable } from '@/hooks/useCallable';
import {
  PROFILE_REFUSALS,
  profileSchema,
  saveProfileContract,
  type Profile,
} from '@domain/accounts/user';

export function useProfileForm(defaultValues: Profile) {
  const queryClient = useQueryClient();
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues });
  const { handleTaken } = PROFILE_REFUSALS;

  const save = useCallable(saveProfileContract, {
    onSuccess(user) {
      queryClient.setQueryData(getUserQueryKey(user.id), user);
    },
    onError(error) {
      if (isRefusal(error, handleTaken))
        form.setError('handle', { message: handleTaken.userMessage });
    },
  });

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSaving: save.isPending,
    error: isRefusal(save.error, handleTaken) ? null : save.error,
    submitForm: (onSuccess?: () => void) =>
      void form.handleSubmit(profile => save.mutate(profile, { onSuccess }))(),
  };
}
