import { deleteMatchingDocuments } from '@/functions/src/core/deleteDocuments';
import type { ServerContext } from '@/functions/src/serverContext';

import { getSessionReference } from './radarSessions';

export async function deleteUserRadarData({ firestore }: ServerContext, userId: string): Promise<void> {
  await getSessionReference(firestore, userId).delete();
  await deleteMatchingDocuments(firestore.collection('groupInvites').where('inviterId', '==', userId));
  await deleteMatchingDocuments(firestore.collection('groupInvites').where('inviteeId', '==', userId));
}
