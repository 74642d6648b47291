import { useMutation } from '@tanstack/react-query';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';

import { callFunction, requireConnection } from '@/api/callFunction';
import { showErrorToast, showToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useConfirm } from '@/hooks/useConfirm';
import { useBackend } from '@/hooks/useDependencies';
import type { User } from '@domain/accounts/user';
import type { Block } from '@domain/community/block';
import { updateFriendshipContract } from '@domain/community/friendship';

export function useBlockActions() {
  const backend = useBackend();
  const { userId } = useAccount();
  const confirm = useConfirm();
  const getBlockReference = (user: User) =>
    doc(backend.firestore, 'users', userId, 'blockedUsers', user.id);

  const block = useMutation({
    async mutationFn(user: User) {
      // The block is written last: it hides the Block option, which a retry needs.
      await callFunction(backend, updateFriendshipContract, { action: 'remove', userId: user.id });
      await setDoc(getBlockReference(user), { blockedUserId: user.id } satisfies Block);
    },
    onSuccess: (_, user) => showToast(`${user.displayName} is blocked`),
    onError: showErrorToast,
  });
  const unblock = useMutation({
    async mutationFn(user: User) {
      // Offline, Firestore would hold the write in memory and lose it when the app closes.
      requireConnection('unblockUser');
      await deleteDoc(getBlockReference(user));
    },
    onSuccess: (_, user) => showToast(`${user.displayName} is unblocked`),
    onError: showErrorToast,
  });

  function confirmBlock(user: User) {
    confirm({
      title: `Block ${user.displayName}?`,
      message:
        'You won’t see their stories, any friendship ends, and they can’t send you requests or ' +
        'invitations. They aren’t told. Fields that you already share stay shared.',
      confirmLabel: 'Block',
      isDestructive: true,
      onConfirm: () => block.mutate(user),
    });
  }

  return { confirmBlock, unblockUser: unblock.mutate };
}
