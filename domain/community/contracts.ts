import { z } from 'zod';

import { defineContract } from '@/domain/callable';
import { idSchema } from '@/domain/id';

import { targetPathSchema } from './report';

export const deletePostContract = defineContract({
  name: 'deletePost',
  requestSchema: z.object({ postId: idSchema }),
  responseSchema: z.null(),
});

export const resolveReportsContract = defineContract({
  name: 'resolveReports',
  requestSchema: z.object({ targetPath: targetPathSchema, state: z.enum(['hidden', 'kept']) }),
  responseSchema: z.null(),
});
