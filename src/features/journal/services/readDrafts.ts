import type { Device } from '@/platform/device';
import { readValuesByPrefix } from '@/platform/storage';
import { draftSchema, type Draft } from '@domain/journal/draft';

import { getDraftPrefix } from './localPaths';

/** Returns the stored drafts of `userId`. An unparsable value is reported and stays in storage. */
export async function readDrafts(
  { storage, crashReporter }: Pick<Device, 'storage' | 'crashReporter'>,
  userId: string,
): Promise<Draft[]> {
  const drafts: Draft[] = [];
  for (const value of await readValuesByPrefix(storage, getDraftPrefix(userId))) {
    try {
      drafts.push(draftSchema.parse(JSON.parse(value)));
    } catch (error) {
      crashReporter.captureError(error);
    }
  }
  return drafts;
}
