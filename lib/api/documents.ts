import {
  type DocumentReference,
  type DocumentSnapshot,
  getDocFromServer,
  getDocsFromServer,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import { SECOND_MS } from '@/domain/time';
import { awaitWithTimeout } from '@/lib/utils/timeout';

import { throwAppError } from './firebaseErrors';

const WRITE_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Validates the fields of `snapshot` together with its `id`. Returns null if the document does not exist
 * or does not satisfy `schema`, so that one document from a newer release cannot break a whole list.
 */
export function parseDocument<Value>(snapshot: DocumentSnapshot, schema: z.ZodType<Value>): Value | null {
  if (!snapshot.exists()) return null;
  return (
    schema.safeParse({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id }).data ?? null
  );
}

/** Reads from the server only: offline it rejects, where the cache would report a missing document. */
export async function fetchDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return parseDocument(await getDocFromServer(reference).catch(throwAppError), schema);
}

/** Reads from the server only: offline it rejects, where the cache would report an empty result. */
export async function fetchDocuments<Value>(query: Query, schema: z.ZodType<Value>): Promise<Value[]> {
  const snapshot = await getDocsFromServer(query).catch(throwAppError);
  return snapshot.docs.map((document) => parseDocument(document, schema)).filter((value) => value !== null);
}

/**
 * Waits for the server to acknowledge `write`. The SDK keeps a write pending for as long as it is offline,
 * so this rejects with `common/UNREACHABLE` after a timeout; the write may still be applied later.
 */
export function awaitAcknowledgement(write: Promise<void>): Promise<void> {
  return awaitWithTimeout(write, WRITE_TIMEOUT_MS).catch(throwAppError);
}
