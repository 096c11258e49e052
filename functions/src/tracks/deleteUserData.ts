import type { ServerContext } from '@/functions/src/serverContext';

/** Deletes the user's works, tracks and tombstones. `deleteUserMediaData` deletes their files. */
export async function deleteUserTracksData({ firestore }: ServerContext, userId: string): Promise<void> {
  for (const collectionName of ['works', 'tracks']) {
    const { docs } = await firestore.collection(collectionName).where('ownerId', '==', userId).select().get();
    for (const { ref } of docs) await firestore.recursiveDelete(ref);
  }
}
