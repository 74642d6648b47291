import { getUserKeyPrefix } from '@/platform/storage';
import type { MediaFile, MimeType } from '@domain/media/media';

// iOS chooses the decoder of a local file by its extension.
const FILE_EXTENSIONS: Record<MimeType, string> = {
  'image/jpeg': 'jpg',
  'audio/mp4': 'm4a',
  'audio/wav': 'wav',
};

function getFileName({ id, mimeType }: MediaFile): string {
  return `${id}.${FILE_EXTENSIONS[mimeType]}`;
}

function getJournalPrefix(userId: string): string {
  return `${getUserKeyPrefix(userId)}journal/v1/`;
}

export function getPendingMediaPath(userId: string, recordId: string, media: MediaFile): string {
  return `${getJournalPrefix(userId)}pendingMedia/${recordId}_${getFileName(media)}`;
}

/** Followed by a record id, it is both a draft's storage key and the directory of its media. */
export function getDraftPrefix(userId: string): string {
  return `${getJournalPrefix(userId)}drafts/`;
}

export function getDraftMediaPath(userId: string, recordId: string, media: MediaFile): string {
  return `${getDraftPrefix(userId)}${recordId}/${getFileName(media)}`;
}
