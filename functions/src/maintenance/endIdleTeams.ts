import { TEAM_IDLE_TIMEOUT_MS, type TeamSession, teamSessionSchema } from '@/domain/team/teamSession';
import { dateSchema } from '@/domain/time';

import { parseDocuments } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/serverContext';
import { endTeam } from '@/functions/src/team/endTeam';
import { getTeamReference, queryActiveTeams, readTeam } from '@/functions/src/team/teamDocuments';

async function endTeamIfIdle(context: ServerContext, { id, lastActiveAt }: TeamSession): Promise<void> {
  const snapshot = await context.firestore
    .collection('livePositions')
    .where('teamSessionId', '==', id)
    .select('at')
    .get();
  const positionTimesMs = snapshot.docs.map((position) => dateSchema.parse(position.get('at')).getTime());
  const lastActiveAtMs = Math.max(lastActiveAt.getTime(), ...positionTimesMs);

  if (context.getNowMs() - lastActiveAtMs >= TEAM_IDLE_TIMEOUT_MS) {
    await context.firestore.runTransaction(async (transaction) => {
      const session = await readTeam(context, transaction, id);
      if (session?.state === 'active') await endTeam(context, transaction, session, 'teamTimedOut');
    });
  } else if (lastActiveAtMs > lastActiveAt.getTime()) {
    // A phone deletes its position when it stops publishing, so the next run may find none.
    await getTeamReference(context, id).update({ lastActiveAt: new Date(lastActiveAtMs) });
  }
}

export async function endIdleTeams(context: ServerContext): Promise<void> {
  const sessions = parseDocuments(await queryActiveTeams(context).get(), teamSessionSchema);
  for (const session of sessions) await endTeamIfIdle(context, session);
}
