import type { DocumentSnapshot, QuerySnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

/** Validates the fields of `snapshot` together with its `id`. Returns null if the document does not exist. */
export function parseDocument<Value>(snapshot: DocumentSnapshot, schema: z.ZodType<Value>): Value | null {
  return snapshot.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

export function parseDocuments<Value>(snapshot: QuerySnapshot, schema: z.ZodType<Value>): Value[] {
  return snapshot.docs.map((document) => schema.parse({ ...document.data(), id: document.id }));
}
