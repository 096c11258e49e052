import { AppError } from '@/domain/errors';
import {
  type LiveTrackDocument,
  type TrackDocument,
  trackDocumentSchema,
} from '@/domain/tracks/trackDocument';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { parseDocument } from '@/functions/src/core/documents';

interface TrackKey {
  trackId: string;
  ownerId: string;
}

/** Returns null if there is no such track. Throws `common/FORBIDDEN` if it belongs to another user. */
export async function readOwnTrack(
  firestore: Firestore,
  transaction: Transaction,
  { trackId, ownerId }: TrackKey,
): Promise<TrackDocument | null> {
  const track = parseDocument(await transaction.get(firestore.doc(`tracks/${trackId}`)), trackDocumentSchema);
  if (track && track.ownerId !== ownerId) throw new AppError('common/FORBIDDEN');
  return track;
}

/** As `readOwnTrack`, and throws `common/NOT_FOUND` for a missing or deleted track. */
export async function readOwnLiveTrack(
  firestore: Firestore,
  transaction: Transaction,
  key: TrackKey,
): Promise<LiveTrackDocument> {
  const track = await readOwnTrack(firestore, transaction, key);
  if (track?.deletedAt !== null) throw new AppError('common/NOT_FOUND');
  return track;
}
