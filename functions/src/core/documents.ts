import type { DocumentSnapshot, QuerySnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

/** Returns the data of `snapshot` as `schema` types it, or null when the document is absent. */
export function parseDocument<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot,
): z.output<Schema> | null {
  return snapshot.exists ? schema.parse(snapshot.data()) : null;
}

export function parseDocuments<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: QuerySnapshot,
): z.output<Schema>[] {
  return snapshot.docs.map(document => schema.parse(document.data()));
}
