import { z } from 'zod';

import { defineContract } from '@/domain/callable';
import { idSchema } from '@/domain/id';

export const claimGuideRequestContract = defineContract({
  name: 'claimGuideRequest',
  /** `claimId` identifies the phone, so that it can repeat the call. */
  requestSchema: z.object({ requestId: idSchema, claimId: idSchema }),
  responseSchema: z.null(),
});

export const markGuideRequestStartedContract = defineContract({
  name: 'markGuideRequestStarted',
  requestSchema: z.object({ requestId: idSchema }),
  responseSchema: z.null(),
});
