import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { UserFacingError } from '@/api/errors';
import type { Recording } from '@/hooks/useAudioRecording';
import type { Device } from '@/platform/device';
import { getUserKeyPrefix } from '@/platform/storage';
import { mediaFileSchema } from '@domain/media/media';
import { waveformSchema } from '@domain/media/waveform';

const FORMAT_VERSION = 1;

const storyDraftSchema = z.object({
  file: mediaFileSchema,
  /** Relative to the documents directory. */
  relativePath: z.string(),
  durationMs: z.number(),
  waveform: waveformSchema,
  title: z.string(),
});
export type StoryDraft = z.infer<typeof storyDraftSchema>;

/** Keeps the one unpublished story of `userId` on the device, across restarts and sign-outs. */
export function createStoryDraftStore({ storage, files }: Device, userId: string) {
  const directory = `${getUserKeyPrefix(userId)}storyDraft`;
  const storageKey = `${directory}/v${FORMAT_VERSION}`;

  const writeDraft = (draft: StoryDraft) => storage.setItem(storageKey, JSON.stringify(draft));

  async function readDraft(): Promise<StoryDraft | null> {
    const json = await storage.getItem(storageKey);
    return json === null ? null : storyDraftSchema.parse(JSON.parse(json));
  }

  async function createDraft(recording: Recording): Promise<StoryDraft> {
    const { uri, mimeType, sizeBytes, durationMs, waveform } = recording;
    const file = { id: createUuid(), mimeType, sizeBytes, durationMs };
    // iOS selects the decoder by the file extension.
    const relativePath = `${directory}/${file.id}.${mimeType === 'audio/wav' ? 'wav' : 'm4a'}`;
    const draft = { file, relativePath, durationMs, waveform, title: '' };
    try {
      await files.copyToDocuments(uri, relativePath);
      await writeDraft(draft);
    } catch (error) {
      throw new UserFacingError(
        'We couldn’t save the recording on your phone. Free up some space and try again.',
        `Writing ${relativePath} failed: ${String(error)}`,
      );
    }
    return draft;
  }

  async function deleteDraft(): Promise<void> {
    await storage.removeItem(storageKey);
    await files.deleteDocument(directory);
  }

  const getRecordingUri = (draft: StoryDraft) => files.getDocumentUri(draft.relativePath);

  return { readDraft, createDraft, writeDraft, deleteDraft, getRecordingUri };
}
