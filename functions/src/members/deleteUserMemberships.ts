import { memberSchema } from '@domain/members/member';

import type { FunctionDependencies } from '../core/context';
import { deleteMembership } from './deleteMembership';

/** Removes `userId` from every field of another owner, invitations included. Safe to retry. */
export async function deleteUserMemberships(
  dependencies: FunctionDependencies,
  userId: string,
): Promise<void> {
  const query = dependencies.firestore.collectionGroup('members').where('userId', '==', userId);
  for (const document of (await query.get()).docs) {
    const fieldId = document.ref.parent.parent?.id;
    if (fieldId && memberSchema.parse(document.data()).role === 'editor') {
      await deleteMembership(dependencies, fieldId, userId);
    }
  }
}
