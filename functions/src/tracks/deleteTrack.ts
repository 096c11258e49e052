import type { RequestOf } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import type { deleteTrackContract } from '@/domain/tracks/contracts';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Caller } from '@/functions/src/core/callable';
import { parseDocuments } from '@/functions/src/core/documents';
import { deleteMediaObjects } from '@/functions/src/media/mediaObjects';
import type { ServerContext } from '@/functions/src/serverContext';

import { readOwnTrack } from './trackDocuments';

const mediaUsageSchema = z.object({ mediaUrls: z.array(z.string()) });

/** A conflict copy shares its files with the track that it was copied from. */
async function selectUnusedUrls(firestore: Firestore, ownerId: string, urls: string[]): Promise<string[]> {
  if (urls.length === 0) return [];
  const liveTracks = await firestore
    .collection('tracks')
    .where('ownerId', '==', ownerId)
    .where('deletedAt', '==', null)
    .select('mediaUrls')
    .get();
  const usedUrls = new Set(parseDocuments(liveTracks, mediaUsageSchema).flatMap((track) => track.mediaUrls));
  return urls.filter((url) => !usedUrls.has(url));
}

/** Replaces a track with a tombstone, then deletes its work, places, points and media. Idempotent. */
export async function deleteTrack(
  context: ServerContext,
  { userId: ownerId }: Caller,
  request: RequestOf<typeof deleteTrackContract>,
): Promise<null> {
  const { firestore } = context;
  const { trackId } = request;
  const trackReference = firestore.doc(`tracks/${trackId}`);
  const workReference = firestore.doc(`works/${trackId}`);

  const mediaUrls = await firestore.runTransaction(async (transaction) => {
    const track = await readOwnTrack(firestore, transaction, { trackId, ownerId });
    const urls = [...new Set([...(track?.mediaUrls ?? []), ...request.mediaUrls])];
    if (track?.deletedAt) return urls;
    if ((track?.revision ?? 0) !== request.revision) throw new AppError('tracks/REVISION_CONFLICT');

    transaction.delete(workReference);
    // A track that was never uploaded gets a tombstone too: its first upload may still be in transit.
    transaction.set(trackReference, {
      ownerId,
      revision: request.revision + 1,
      changeIds: track?.changeIds ?? [],
      mediaUrls: urls,
      deletedAt: new Date(context.getNowMs()),
      updatedAt: FieldValue.serverTimestamp(),
    });
    return urls;
  });

  await firestore.recursiveDelete(workReference);
  await firestore.recursiveDelete(trackReference.collection('places'));
  await firestore.recursiveDelete(trackReference.collection('pointChunks'));
  await deleteMediaObjects(context, ownerId, await selectUnusedUrls(firestore, ownerId, mediaUrls));
  return null;
}
