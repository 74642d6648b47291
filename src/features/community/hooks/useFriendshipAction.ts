import { showErrorToast } from '@/components/ui';
import { useCallable } from '@/hooks/useCallable';
import type { CallableInput } from '@domain/callable';
import { updateFriendshipContract } from '@domain/community/friendship';

/** Returns the props of a button that sends `input`. */
export function useFriendshipAction(input: CallableInput<typeof updateFriendshipContract>) {
  const { isPending, mutate } = useCallable(updateFriendshipContract, { onError: showErrorToast });
  return { isLoading: isPending, onPress: () => mutate(input) };
}
