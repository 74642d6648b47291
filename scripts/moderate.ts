import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';

import { resetProfile } from '@functions/community/resetProfile';
import type { FunctionDependencies } from '@functions/core/context';
import { createDependencies } from '@functions/createDependencies';
import { deleteStory } from '@functions/stories/deleteStory';
import { findStory } from '@functions/stories/findStory';

const USAGE =
  'Usage: npx tsx scripts/moderate.ts --project <id> --bucket <name> ' +
  '[--delete-story <story id>] [--reset-profile <user id>]';

/** Deleting an absent object succeeds, so a wrong bucket name would leave the media stored. */
async function requireBucket({ loadBucket }: FunctionDependencies): Promise<void> {
  const bucket = await loadBucket();
  try {
    await bucket.getFiles({ maxResults: 1, autoPaginate: false });
  } catch (error) {
    throw new Error(`Cannot list --bucket ${bucket.name}: ${String(error)}`);
  }
}

async function deleteStoryById(dependencies: FunctionDependencies, storyId: string) {
  const story = await findStory(dependencies, storyId);
  if (!story) throw new Error(`stories/${storyId} does not exist`);
  await deleteStory(dependencies, story);
}

async function runModeration(): Promise<void> {
  const { values } = parseArgs({
    options: {
      project: { type: 'string' },
      bucket: { type: 'string' },
      'delete-story': { type: 'string' },
      'reset-profile': { type: 'string' },
    },
  });
  const { project, bucket, 'delete-story': storyId, 'reset-profile': userId } = values;
  if (!project || !bucket || !(storyId ?? userId)) throw new Error(USAGE);

  const app = initializeApp({ projectId: project, storageBucket: bucket });
  const dependencies = createDependencies(app, () => process.env);
  await requireBucket(dependencies);
  if (storyId) {
    await deleteStoryById(dependencies, storyId);
    console.log(`Deleted story ${storyId}`);
  }
  if (userId) {
    await resetProfile(dependencies, userId);
    console.log(`Reset the profile of user ${userId}`);
  }
}

runModeration().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
