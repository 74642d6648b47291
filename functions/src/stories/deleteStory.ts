import { FieldValue } from 'firebase-admin/firestore';

import type { Story } from '@domain/stories/story';

import type { FunctionDependencies } from '../core/context';
import { deleteQueryResults } from '../core/deleteQueryResults';
import { deleteMedia } from '../media/mediaObjects';
import { findStory } from './findStory';

/** Deletes `story`, its recording and its votes. The caller checks authorization. */
export async function deleteStory(dependencies: FunctionDependencies, story: Story): Promise<void> {
  const { firestore } = dependencies;
  // The recording is deleted first: while the story exists, a failed deletion can be retried.
  await deleteMedia(dependencies, story.mediaId);
  await firestore.runTransaction(async transaction => {
    const author = await transaction.get(firestore.doc(`users/${story.userId}`));
    if (!(await findStory(dependencies, story.id, transaction))) return;

    transaction.delete(firestore.doc(`stories/${story.id}`));
    if (author.exists) transaction.update(author.ref, { storyCount: FieldValue.increment(-1) });
  });
  await deleteQueryResults(firestore.collection('storyVotes').where('storyId', '==', story.id));
}
