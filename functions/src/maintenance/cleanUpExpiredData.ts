import { logError } from '@/functions/src/core/logError';
import type { ServerContext } from '@/functions/src/serverContext';

import { deleteStaleLiveDocuments } from './deleteStaleLiveDocuments';
import { endIdleTeams } from './endIdleTeams';
import { deleteExpiredDocuments, expireGuideRequests } from './expireDocuments';

const TASKS = {
  expireGuideRequests,
  deleteExpiredDocuments,
  endIdleTeams,
  deleteStaleLiveDocuments,
};

/** Rules and readers check expiry themselves, so a task that fails is only retried by the next run. */
export async function cleanUpExpiredData(context: ServerContext): Promise<void> {
  for (const [name, runTask] of Object.entries(TASKS)) {
    await runTask(context).catch((error) => logError(name, error));
  }
}
