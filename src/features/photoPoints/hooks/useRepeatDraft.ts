import { v7 as createUuid } from 'uuid';

import { showErrorToast } from '@/components/ui';
import { useDraftStore } from '@/features/journal/hooks/useDrafts';
import { createPhotoMedia } from '@/features/journal/services/recordMedia';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { LocationFix } from '@/platform/location';
import type { Photo } from '@/platform/photos';
import { applyLocationFix, createNewDraft } from '@domain/journal/draft';
import { getSeriesId } from '@domain/journal/photoPoint';
import type { JournalRecord } from '@domain/journal/record';

/** Returns a function that opens the editor on a new photo in the series of `earlierRecord`. */
export function useRepeatDraft(earlierRecord: JournalRecord) {
  const navigation = useAppNavigation();
  const unitSystem = useUnitSystem();
  const { storeDraftMedia, writeDraft } = useDraftStore();
  const { fieldId } = earlierRecord;
  const seriesId = getSeriesId(earlierRecord);

  async function openDraft(photo: Photo, fix: LocationFix | null) {
    const recordId = createUuid();
    const media = createPhotoMedia(photo);
    const [title] = earlierRecord.text.split('\n');
    const draft = createNewDraft({
      recordId,
      type: 'photo',
      fieldId,
      text: title,
      unitSystem,
      nowMs: Date.now(),
    });
    await storeDraftMedia(recordId, media, photo.uri);
    await writeDraft({ ...draft, ...(fix && applyLocationFix(draft, fix)), media, seriesId });
    navigation.replace('JournalRecordEditor', { recordId });
  }

  return (photo: Photo, fix: LocationFix | null) =>
    void openDraft(photo, fix).catch(showErrorToast);
}
