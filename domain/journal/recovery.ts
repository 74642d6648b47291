import { getSpeciesName } from './labels';
import { isPhoto, type EntryContent, type RecordContent, type RecordMedia } from './record';

/**
 * Returns a new entry built from the rejected `content`. `media` is null when the file is
 * not on this device. A sighting becomes a plain entry, which can be identified again.
 */
export function buildRecoveredEntry(
  recordId: string,
  content: RecordContent,
  media: RecordMedia | null,
): EntryContent {
  if ('speciesName' in content) return { ...content, media };

  const { fieldId, takenAt, location } = content;
  const text = [getSpeciesName(content), content.text].filter(Boolean).join('\n');
  const common = { fieldId, takenAt, location, text };
  if (!media) return { ...common, type: 'note', media };
  return isPhoto(media)
    ? { ...common, type: 'photo', media, seriesId: recordId }
    : { ...common, type: 'audio', media };
}
