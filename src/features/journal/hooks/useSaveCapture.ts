import { v7 as createUuid } from 'uuid';

import type { Candidate, Identification } from '@domain/identification/identification';
import { isPhoto, type RecordLocation, type RecordMedia } from '@domain/journal/record';
import { getSightingDetails } from '@domain/journal/sightingDetails';

import type { JournalItem } from '../services/journalItems';
import { useJournalOutbox } from './useJournalOutbox';

/** A photo or recording that is not in the journal yet. */
export interface Capture {
  media: RecordMedia;
  uri: string;
  takenAt: string;
  location: RecordLocation | null;
  fieldId: string | null;
}

function buildSightingFields(identification: Identification, candidate: Candidate) {
  const details = getSightingDetails(identification, candidate);
  return { ...details, type: 'sighting', identificationId: identification.id } as const;
}

/** Saves through the outbox. Each function resolves to the record's id, without any request. */
export function useSaveCapture() {
  const { saveRecord } = useJournalOutbox();

  async function saveEntry({ uri, ...capture }: Capture): Promise<string> {
    const recordId = createUuid();
    const typeFields = isPhoto(capture.media)
      ? ({ type: 'photo', seriesId: recordId } as const)
      : ({ type: 'audio' } as const);
    await saveRecord({ recordId, content: { ...capture, ...typeFields, text: '' }, mediaUri: uri });
    return recordId;
  }

  async function saveSighting(
    { uri, ...capture }: Capture,
    identification: Identification,
    candidate: Candidate,
  ): Promise<string> {
    const recordId = createUuid();
    const content = { ...capture, ...buildSightingFields(identification, candidate), text: '' };
    await saveRecord({ recordId, content, mediaUri: uri });
    return recordId;
  }

  /** Replaces a photo or audio entry with a sighting that keeps its time, position and note. */
  async function convertToSighting(
    { record, editBase }: JournalItem,
    identification: Identification,
    candidate: Candidate,
  ): Promise<string> {
    const { id, media } = record;
    if (!media) throw new Error(`Record ${id} has no media`);
    const content = { ...record, ...buildSightingFields(identification, candidate), media };
    await saveRecord({ recordId: id, content, base: editBase });
    return id;
  }

  return { saveEntry, saveSighting, convertToSighting };
}
