import { deleteMatchingDocuments } from '@/functions/src/core/deleteDocuments';
import type { ServerContext } from '@/functions/src/serverContext';

import { queryBlocksAgainst } from './relationships';

export async function deleteUserFriendsData({ firestore }: ServerContext, userId: string): Promise<void> {
  await deleteMatchingDocuments(
    firestore.collection('friendships').where('memberIds', 'array-contains', userId),
  );
  await deleteMatchingDocuments(firestore.collection(`users/${userId}/blocks`));
  await deleteMatchingDocuments(queryBlocksAgainst(firestore, userId));
}
