import { isDeepStrictEqual } from 'node:util';

import type { SystemBody } from '@/domain/chats/message';
import { AppError } from '@/domain/errors';
import type { RegroupRequest, TeamRouteRequest } from '@/domain/team/contracts';
import type { TeamSession } from '@/domain/team/teamSession';

import { readChat } from '@/functions/src/chats/chatDocuments';
import { writeSystemMessage } from '@/functions/src/chats/systemMessages';
import type { Caller } from '@/functions/src/core/callable';
import type { ServerContext } from '@/functions/src/serverContext';

import { getTeamReference, readActiveTeam } from './teamDocuments';

interface TeamUpdate {
  changes: Partial<TeamSession>;
  message?: SystemBody;
}

/** `createUpdate` returns null if there is nothing to change, as on a retried call. */
async function updateAsLeader(
  context: ServerContext,
  caller: Caller,
  teamSessionId: string,
  createUpdate: (session: TeamSession) => TeamUpdate | null,
): Promise<null> {
  await context.firestore.runTransaction(async (transaction) => {
    const session = await readActiveTeam(context, transaction, teamSessionId);
    if (session.leaderId !== caller.userId) throw new AppError('team/NOT_LEADER');
    const update = createUpdate(session);
    if (update === null) return;

    if (update.message) {
      const chat = await readChat(context, transaction, session.chatId);
      if (chat) writeSystemMessage(context, transaction, chat, update.message);
    }
    transaction.update(getTeamReference(context, teamSessionId), update.changes);
  });
  return null;
}

/** Ignores via points that lead to an earlier `destination`: a delayed call can arrive after a change. */
export function updateTeamViaPoints(
  context: ServerContext,
  caller: Caller,
  { teamSessionId, destination, viaPoints }: TeamRouteRequest,
): Promise<null> {
  return updateAsLeader(context, caller, teamSessionId, (session) => {
    if (!isDeepStrictEqual(session.routeDestination, destination)) return null;
    if (isDeepStrictEqual(session.viaPoints, viaPoints)) return null;
    return { changes: { viaPoints, planRevision: session.planRevision + 1 } };
  });
}

export function changeTeamDestination(
  context: ServerContext,
  caller: Caller,
  { teamSessionId, destination, viaPoints }: TeamRouteRequest,
): Promise<null> {
  return updateAsLeader(context, caller, teamSessionId, (session) => {
    if (isDeepStrictEqual(session.routeDestination, destination)) return null;
    const planRevision = session.planRevision + 1;
    return {
      changes: { routeDestination: destination, viaPoints, planRevision, regroupStop: null },
      message: { event: 'destinationChanged', actorId: caller.userId, placeName: destination.name },
    };
  });
}

export function setRegroupStop(
  context: ServerContext,
  caller: Caller,
  { teamSessionId, stop }: RegroupRequest,
): Promise<null> {
  return updateAsLeader(context, caller, teamSessionId, (session) => {
    if (session.regroupStop?.id === stop?.id) return null;
    if (stop === null) return { changes: { regroupStop: null } };
    return {
      changes: { regroupStop: stop },
      message: { event: 'regroupStopSet', actorId: caller.userId, placeName: stop.name },
    };
  });
}
