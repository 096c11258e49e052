import { AppError } from '@/domain/errors';
import { type TeamSession, teamSessionSchema } from '@/domain/team/teamSession';
import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

import { parseDocument } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/serverContext';

export function getTeamReference({ firestore }: ServerContext, teamSessionId: string): DocumentReference {
  return firestore.doc(`teamSessions/${teamSessionId}`);
}

export function getPositionReference({ firestore }: ServerContext, userId: string): DocumentReference {
  return firestore.doc(`livePositions/${userId}`);
}

export function getLiveRouteReference({ firestore }: ServerContext, userId: string): DocumentReference {
  return firestore.doc(`liveRoutes/${userId}`);
}

export function queryActiveTeams({ firestore }: ServerContext): Query {
  return firestore.collection('teamSessions').where('state', '==', 'active');
}

export async function readTeam(
  context: ServerContext,
  transaction: Transaction,
  teamSessionId: string,
): Promise<TeamSession | null> {
  return parseDocument(await transaction.get(getTeamReference(context, teamSessionId)), teamSessionSchema);
}

/** Throws `team/ENDED` unless the session exists and is active. */
export async function readActiveTeam(
  context: ServerContext,
  transaction: Transaction,
  teamSessionId: string,
): Promise<TeamSession> {
  const session = await readTeam(context, transaction, teamSessionId);
  if (session?.state !== 'active') throw new AppError('team/ENDED');
  return session;
}
