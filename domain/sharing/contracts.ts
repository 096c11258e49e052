import { z } from 'zod';

import { defineContract } from '@/domain/callable';
import { idSchema } from '@/domain/id';

export const markGuideRequestStartedContract = defineContract({
  name: 'markGuideRequestStarted',
  requestSchema: z.object({ requestId: idSchema }),
  responseSchema: z.null(),
});
