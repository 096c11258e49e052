import { type DocumentReference, onSnapshot, type Query } from 'firebase/firestore';
import type { z } from 'zod';

import type { AppError } from '@/domain/errors';
import type { Unsubscribe } from '@/lib/utils/store';

import { parseDocument } from './documents';
import { toAppError } from './firebaseErrors';

export interface Observer<Value> {
  onData: (value: Value) => void;
  /** The listener has ended; only a new subscription resumes it. */
  onError: (error: AppError) => void;
}

// Firestore's cache is empty at each launch, so a snapshot from it can lack documents that exist. These
// listeners emit nothing until the server has answered, which may change only a snapshot's metadata.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Emits the document as the server has it, or null while it does not exist. */
export function subscribeToDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  observer: Observer<Value | null>,
): Unsubscribe {
  return onSnapshot(reference, LISTEN_OPTIONS, {
    next(snapshot) {
      if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
      observer.onData(parseDocument(snapshot, schema));
    },
    error: (error) => observer.onError(toAppError(error)),
  });
}

/**
 * Emits the query's result, including this phone's pending writes. An unchanged document keeps its
 * object identity between emissions, so memoized rows do not re-render.
 */
export function subscribeToQuery<Value>(
  query: Query,
  schema: z.ZodType<Value>,
  observer: Observer<Value[]>,
): Unsubscribe {
  const valuesById = new Map<string, Value | null>();
  let hasEmitted = false;

  return onSnapshot(query, LISTEN_OPTIONS, {
    next(snapshot) {
      const changes = snapshot.docChanges();
      for (const { type, doc } of changes) {
        if (type === 'removed') valuesById.delete(doc.id);
        else valuesById.set(doc.id, parseDocument(doc, schema));
      }

      const shouldEmit = hasEmitted ? changes.length > 0 : !snapshot.metadata.fromCache;
      if (!shouldEmit) return;
      hasEmitted = true;
      observer.onData(
        snapshot.docs.map(({ id }) => valuesById.get(id) ?? null).filter((value) => value !== null),
      );
    },
    error: (error) => observer.onError(toAppError(error)),
  });
}
