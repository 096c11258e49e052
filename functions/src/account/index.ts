import { SECOND_MS } from '@/domain/time';
import {
  ACCOUNT_DELETION_TIMEOUT_MS,
  deleteAccountContract,
  getAccountStatusContract,
} from '@/domain/users/contracts';
import { onSchedule } from 'firebase-functions/scheduler';

import { createAnonymousCallable, createCallable } from '@/functions/src/core/callable';
import type { FunctionGroup, GetServerContext } from '@/functions/src/serverContext';

import { deleteAccount, finishAccountDeletions } from './deleteAccount';
import { getAccountStatus } from './getAccountStatus';

export function createAccountFunctions(getContext: GetServerContext): FunctionGroup {
  const timeoutSeconds = ACCOUNT_DELETION_TIMEOUT_MS / SECOND_MS;
  return {
    deleteAccount: createCallable(getContext, deleteAccountContract, deleteAccount, { timeoutSeconds }),
    getAccountStatus: createAnonymousCallable(getContext, getAccountStatusContract, getAccountStatus),
    finishAccountDeletions: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds }, () =>
      finishAccountDeletions(getContext()),
    ),
  };
}
