import type { RequestOf } from '@/domain/callable';
import type { resolveReportsContract } from '@/domain/community/contracts';
import { parseTargetPath } from '@/domain/community/report';
import { AppError } from '@/domain/errors';

import type { Caller } from '@/functions/src/core/callable';
import type { ServerContext } from '@/functions/src/serverContext';
import { hideWork } from '@/functions/src/tracks/hideWork';

import { hasModeratorRole } from './moderatorRole';

async function hideTarget(context: ServerContext, targetPath: string): Promise<void> {
  const { targetType, targetId } = parseTargetPath(targetPath);
  if (targetType === 'track') return hideWork(context, targetId);

  await context.firestore.runTransaction(async (transaction) => {
    const target = await transaction.get(context.firestore.doc(targetPath));
    if (target.exists) transaction.update(target.ref, { status: 'hidden' });
  });
}

/** Closes every open report about a target, and hides the target if `state` is `hidden`. */
export async function resolveReports(
  context: ServerContext,
  { userId }: Caller,
  { targetPath, state }: RequestOf<typeof resolveReportsContract>,
): Promise<null> {
  // The caller's token retains a revoked claim for up to an hour, so the account is read instead.
  if (!(await hasModeratorRole(context.auth, userId))) throw new AppError('common/FORBIDDEN');

  // Hiding comes first: an interrupted call leaves the reports in the queue.
  if (state === 'hidden') await hideTarget(context, targetPath);
  const reports = await context.firestore
    .collection('reports')
    .where('targetPath', '==', targetPath)
    .where('state', '==', 'open')
    .select()
    .get();
  await Promise.all(reports.docs.map(({ ref }) => ref.update({ state })));
  return null;
}
