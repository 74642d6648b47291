import type { Transaction } from 'firebase-admin/firestore';

import { storySchema, type Story } from '@domain/stories/story';

import type { FunctionDependencies } from '../core/context';
import { parseDocument } from '../core/documents';

export async function findStory(
  { firestore }: FunctionDependencies,
  storyId: string,
  transaction?: Transaction,
): Promise<Story | null> {
  const reference = firestore.doc(`stories/${storyId}`);
  return parseDocument(storySchema, await (transaction?.get(reference) ?? reference.get()));
}
