import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The part of `Timestamp` that the client SDK and the Admin SDK have in common. */
interface FirestoreTimestamp {
  toDate(): Date;
}

function isFirestoreTimestamp(value: unknown): value is FirestoreTimestamp {
  return (
    typeof value === 'object' && value !== null && 'toDate' in value && typeof value.toDate === 'function'
  );
}

/** Parses an instant from Firestore, from JSON or from memory, so that one schema serves all three. */
export const dateSchema = z.union([
  z.date(),
  z.custom<FirestoreTimestamp>(isFirestoreTimestamp).transform((timestamp) => timestamp.toDate()),
  z.iso.datetime().transform((text) => new Date(text)),
]);
