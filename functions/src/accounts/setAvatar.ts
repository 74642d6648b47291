import { userSchema } from '@domain/accounts/user';
import { COMMON_REFUSALS } from '@domain/refusal';

import type { UserContext } from '../core/context';
import { RefusalError } from '../core/RefusalError';
import { attachMedia, deleteMedia, requireUploadedMedia } from '../media/mediaObjects';

export async function setAvatar(
  context: UserContext,
  { mediaId }: { mediaId: string | null },
): Promise<null> {
  const userReference = context.firestore.doc(`users/${context.userId}`);
  const previousMediaId = await context.firestore.runTransaction(async transaction => {
    const user = userSchema.parse((await transaction.get(userReference)).data());
    if (mediaId !== null) {
      const media = await requireUploadedMedia(context, mediaId, transaction);
      if (media.mimeType !== 'image/jpeg') {
        throw new RefusalError(
          COMMON_REFUSALS.invalidInput,
          `mimeType must be image/jpeg, got ${media.mimeType}`,
        );
      }
      attachMedia(transaction, context, media, { type: 'avatar', documentId: user.id });
    }
    transaction.update(userReference, { avatarMediaId: mediaId });
    return user.avatarMediaId;
  });
  if (previousMediaId !== null && previousMediaId !== mediaId)
    await deleteMedia(context, previousMediaId);
  return null;
}
