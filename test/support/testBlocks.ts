import { createDevDependencies } from '@dev/functions/createDevDependencies';
import type { Caller } from '@dev/functions/invokeCallable';
import type { Block } from '@domain/community/block';

export async function blockUser(blocker: Caller, blocked: Caller): Promise<void> {
  await createDevDependencies()
    .firestore.doc(`users/${blocker.userId}/blockedUsers/${blocked.userId}`)
    .set({ blockedUserId: blocked.userId } satisfies Block);
}
