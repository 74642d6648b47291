import {
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { Unsubscribe } from '@/platform/system';

/**
 * Parsed server data. Offline, Firestore answers from its empty memory cache, so `fetch` reads from
 * the server and `subscribe` ignores cached snapshots.
 */
export interface DataSource<Data> {
  fetch: () => Promise<Data>;
  subscribe: (onData: (data: Data) => void, onError: (error: Error) => void) => Unsubscribe;
}

// Without metadata changes, no event follows a cached snapshot that the server confirms.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function createDocumentSource<Schema extends z.ZodType>(
  reference: DocumentReference,
  schema: Schema,
): DataSource<z.output<Schema> | null> {
  const parseSnapshot = (snapshot: DocumentSnapshot) =>
    snapshot.exists() ? schema.parse(snapshot.data()) : null;
  return {
    fetch: async () => parseSnapshot(await getDocFromServer(reference)),
    subscribe: (onData, onError) =>
      onSnapshot(
        reference,
        LISTEN_OPTIONS,
        snapshot => {
          if (!snapshot.metadata.fromCache) onData(parseSnapshot(snapshot));
        },
        onError,
      ),
  };
}

export function createQuerySource<Schema extends z.ZodType>(
  query: Query,
  schema: Schema,
): DataSource<z.output<Schema>[]> {
  return {
    async fetch() {
      const { docs } = await getDocsFromServer(query);
      return docs.map(document => schema.parse(document.data()));
    },
    subscribe(onData, onError) {
      // Each snapshot holds every document, but only the changed ones need parsing.
      const parsedDataById = new Map<string, z.output<Schema>>();
      function getParsedData(document: DocumentSnapshot) {
        const data = parsedDataById.get(document.id) ?? schema.parse(document.data());
        parsedDataById.set(document.id, data);
        return data;
      }

      return onSnapshot(
        query,
        LISTEN_OPTIONS,
        snapshot => {
          for (const change of snapshot.docChanges()) parsedDataById.delete(change.doc.id);
          if (!snapshot.metadata.fromCache) onData(snapshot.docs.map(getParsedData));
        },
        onError,
      );
    },
  };
}
