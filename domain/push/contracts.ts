import { z } from 'zod';

import { defineContract } from '@/domain/callable';

import { pushTokenSchema } from './pushToken';

export const registerPushTokenContract = defineContract({
  name: 'registerPushToken',
  requestSchema: pushTokenSchema,
  responseSchema: z.null(),
});

export const unregisterPushTokenContract = defineContract({
  name: 'unregisterPushToken',
  requestSchema: pushTokenSchema,
  responseSchema: z.null(),
});
