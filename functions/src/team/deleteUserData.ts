import { FieldValue } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/serverContext';

import { removeFromTeams } from './removeTeamMember';
import { getLiveRouteReference, getPositionReference } from './teamDocuments';

/** Deletes the user's position, live route and the trips that they led, and removes them from the rest. */
export async function deleteUserTeamData(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  await removeFromTeams(context, userId);

  const sessions = await firestore
    .collection('teamSessions')
    .where('memberIds', 'array-contains', userId)
    .get();
  await Promise.all([
    getPositionReference(context, userId).delete(),
    getLiveRouteReference(context, userId).delete(),
    ...sessions.docs.map((session) =>
      session.get('leaderId') === userId
        ? session.ref.delete()
        : session.ref.update({ memberIds: FieldValue.arrayRemove(userId) }),
    ),
  ]);
}
