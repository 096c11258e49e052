import { FieldValue } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/serverContext';

/** Removes a work from the feed, and stops its track from being published again, even if it is a draft by now. */
export async function hideWork({ firestore }: ServerContext, trackId: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const track = await transaction.get(firestore.doc(`tracks/${trackId}`));
    const work = await transaction.get(firestore.doc(`works/${trackId}`));
    if (work.exists) transaction.update(work.ref, { status: 'hidden' });
    if (track.exists && !track.get('deletedAt')) {
      transaction.update(track.ref, { status: 'hidden', updatedAt: FieldValue.serverTimestamp() });
    }
  });
}
