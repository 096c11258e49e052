import { Filter } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/serverContext';

const USER_FIELDS_BY_COLLECTION = {
  locationShares: ['ownerId', 'viewerId'],
  guideRequests: ['fromFriendId', 'toUserId'],
};

/** Deletes the shares and guide requests from and to `userId`. */
export async function deleteUserSharingData({ firestore }: ServerContext, userId: string): Promise<void> {
  for (const [collectionPath, fields] of Object.entries(USER_FIELDS_BY_COLLECTION)) {
    const filter = Filter.or(...fields.map((field) => Filter.where(field, '==', userId)));
    const { docs } = await firestore.collection(collectionPath).where(filter).select().get();
    await Promise.all(docs.map((document) => document.ref.delete()));
  }
}
