import type { Transaction } from 'firebase-admin/firestore';

import { identificationSchema } from '@domain/identification/identification';
import { getSpeciesName } from '@domain/journal/labels';
import type {
  EntryContent,
  JournalRecord,
  RecordContent,
  SubmittedSighting,
} from '@domain/journal/record';
import { getSightingDetails } from '@domain/journal/sightingDetails';
import { JOURNAL_REFUSALS, type SubmittedContent } from '@domain/journal/sync';
import { getLocalDate } from '@domain/journal/zonedTime';

import type { AccountContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { RefusalError } from '../core/RefusalError';
import { listSightingAwards } from '../identification/sightingAwards';
import type { Award } from '../points/grantReward';

interface ResolvedContent {
  content: RecordContent;
  awards: Award[];
}

/** The key is the content, not the record id, so deleting and saving an entry again earns nothing. */
function buildEntryAward(content: EntryContent): Award {
  const { type, takenAt, text, media } = content;
  const parts = [type, getLocalDate(takenAt), text, getSpeciesName(content), media?.sizeBytes];
  return { reason: 'journal', idempotencyKey: JSON.stringify(parts) };
}

async function resolveSighting(
  transaction: Transaction,
  context: AccountContext,
  sighting: SubmittedSighting,
): Promise<ResolvedContent> {
  const { scientificName } = sighting.species;
  const path = `users/${context.userId}/identifications/${sighting.identificationId}`;
  const snapshot = await transaction.get(context.firestore.doc(path));
  const identification = parseDocument(identificationSchema, snapshot);
  const candidate = identification?.candidates.find(
    ({ species }) => species.scientificName === scientificName,
  );
  if (!candidate || identification?.mediaId !== sighting.media.id) {
    throw new RefusalError(
      JOURNAL_REFUSALS.identificationRequired,
      `${path} does not identify media ${sighting.media.id} as ${scientificName}`,
    );
  }
  return {
    content: { ...sighting, ...getSightingDetails(identification, candidate) },
    awards: listSightingAwards(identification, scientificName),
  };
}

/** Returns the content to store in place of `previous`, and the awards that it qualifies for. */
export async function resolveContent(
  transaction: Transaction,
  context: AccountContext,
  content: SubmittedContent,
  previous: JournalRecord | null,
): Promise<ResolvedContent> {
  if (content.type === 'sighting') return resolveSighting(transaction, context, content);
  return { content, awards: previous ? [] : [buildEntryAward(content)] };
}
