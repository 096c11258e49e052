import type { RequestOf } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import type { unpublishTrackContract } from '@/domain/tracks/contracts';
import { FieldValue } from 'firebase-admin/firestore';

import type { Caller } from '@/functions/src/core/callable';
import type { ServerContext } from '@/functions/src/serverContext';

import { readOwnLiveTrack } from './trackDocuments';

/** Deletes the work with its places, comments and likes, and makes the track a draft again. */
export async function unpublishTrack(
  { firestore }: ServerContext,
  caller: Caller,
  { trackId }: RequestOf<typeof unpublishTrackContract>,
): Promise<null> {
  const workReference = firestore.doc(`works/${trackId}`);
  await firestore.runTransaction(async (transaction) => {
    const track = await readOwnLiveTrack(firestore, transaction, { trackId, ownerId: caller.userId });
    // As a draft, a hidden track could be published again.
    if (track.status === 'hidden') throw new AppError('tracks/WORK_HIDDEN');
    transaction.delete(workReference);
    transaction.update(firestore.doc(`tracks/${trackId}`), {
      status: 'draft',
      publishedRevision: null,
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
  await firestore.recursiveDelete(workReference);
  return null;
}
