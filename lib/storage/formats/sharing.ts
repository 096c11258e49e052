import { z } from 'zod';

import { idSchema } from '@/domain/id';
import { type OwnShares, ownSharesSchema } from '@/domain/sharing/viewers';
import type { FileFormat } from '@/lib/storage/JsonFile';

export const ownSharesFormat: FileFormat<OwnShares> = {
  name: 'ownShares',
  version: 1,
  schema: ownSharesSchema,
};

const guideAnswerSchema = z.object({ requestId: idSchema, isStarted: z.boolean() });
export type GuideAnswer = z.infer<typeof guideAnswerSchema>;

/** The guide requests that this phone started or declined, and that the server still lists as sent. */
export const guideAnswersFormat: FileFormat<GuideAnswer[]> = {
  name: 'guideAnswers',
  version: 1,
  schema: z.array(guideAnswerSchema),
};
