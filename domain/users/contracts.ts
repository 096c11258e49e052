import { z } from 'zod';

import { defineContract } from '@/domain/callable';
import { idSchema } from '@/domain/id';
import { MINUTE_MS } from '@/domain/time';

export const ACCOUNT_DELETION_TIMEOUT_MS = 5 * MINUTE_MS;

export const deleteAccountContract = defineContract({
  name: 'deleteAccount',
  /** `userId` must be the caller's, so that an accidental or empty request deletes nothing. */
  requestSchema: z.object({ userId: idSchema }),
  responseSchema: z.null(),
});

/** Needs no credentials, because those of a deleted account are invalid. */
export const getAccountStatusContract = defineContract({
  name: 'getAccountStatus',
  requestSchema: z.object({ userId: idSchema }),
  responseSchema: z.object({ isDeleted: z.boolean() }),
});
