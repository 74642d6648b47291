import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

import { userSchema } from '@domain/accounts/user';
import { buildDexEntry, getDexEntryId, type DexEntry } from '@domain/dex/dexEntry';
import { isSighting, journalRecordSchema, type JournalRecord } from '@domain/journal/record';
import { sumValues } from '@domain/math';

import type { AccountContext } from '../core/context';
import { parseDocuments } from '../core/documents';

interface RecordTransition {
  previous: JournalRecord | null;
  next: JournalRecord | null;
}

interface DexEntryChange {
  reference: DocumentReference;
  /** Null when the user has no sighting of the species left. */
  entry: DexEntry | null;
  countChange: number;
}

interface DexUpdate {
  entryChanges: DexEntryChange[];
  speciesCount: number;
}

async function planEntryChange(
  transaction: Transaction,
  { firestore, userId }: AccountContext,
  scientificName: string,
  transitions: RecordTransition[],
): Promise<DexEntryChange> {
  const selectSightings = (records: (JournalRecord | null)[]) =>
    records.filter(isSighting).filter(({ species }) => species.scientificName === scientificName);
  const replacedIds = selectSightings(transitions.map(({ previous }) => previous)).map(
    ({ id }) => id,
  );

  // Queries do not see this transaction's writes, so the limit reaches past the replaced sightings.
  async function readEarliestUnchanged(query: Query): Promise<JournalRecord[]> {
    const snapshot = await transaction.get(
      query.orderBy('takenAtMs').limit(replacedIds.length + 1),
    );
    return parseDocuments(journalRecordSchema, snapshot).filter(
      ({ id }) => !replacedIds.includes(id),
    );
  }

  const sightings = firestore
    .collection('journalRecords')
    .where('userId', '==', userId)
    .where('species.scientificName', '==', scientificName);
  const reference = firestore.doc(`users/${userId}/dexEntries/${getDexEntryId(scientificName)}`);
  const [storedEntry, earliest, earliestPhotos] = await Promise.all([
    transaction.get(reference),
    readEarliestUnchanged(sightings),
    readEarliestUnchanged(sightings.where('media.mimeType', '==', 'image/jpeg')),
  ]);
  const entry = buildDexEntry(
    selectSightings([...earliest, ...earliestPhotos, ...transitions.map(({ next }) => next)]),
  );
  return { reference, entry, countChange: Number(entry !== null) - Number(storedEntry.exists) };
}

/** Returns how `transitions` change the caller's Field Dex; null when none is a sighting. Only reads. */
export async function planDexUpdate(
  transaction: Transaction,
  context: AccountContext,
  transitions: RecordTransition[],
): Promise<DexUpdate | null> {
  const sightings = transitions
    .flatMap(({ previous, next }) => [previous, next])
    .filter(isSighting);
  if (sightings.length === 0) return null;

  const scientificNames = new Set(sightings.map(({ species }) => species.scientificName));
  const entryChanges = await Promise.all(
    [...scientificNames].map(name => planEntryChange(transaction, context, name, transitions)),
  );
  const userSnapshot = await transaction.get(context.firestore.doc(`users/${context.userId}`));
  const { speciesCount } = userSchema.parse(userSnapshot.data());
  const countChange = sumValues(entryChanges.map(change => change.countChange));
  return { entryChanges, speciesCount: speciesCount + countChange };
}

export function writeDexUpdate(
  transaction: Transaction,
  context: AccountContext,
  { entryChanges, speciesCount }: DexUpdate,
): void {
  for (const { reference, entry } of entryChanges) {
    if (entry) transaction.set(reference, entry);
    else transaction.delete(reference);
  }
  transaction.update(context.firestore.doc(`users/${context.userId}`), { speciesCount });
}
