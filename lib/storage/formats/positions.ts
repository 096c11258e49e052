import { z } from 'zod';

import { dateSchema } from '@/domain/time';
import type { FileFormat } from '@/lib/storage/JsonFile';

const publishingClaimSchema = z.object({ deviceId: z.string(), claimedAt: dateSchema });
export type PublishingClaim = z.infer<typeof publishingClaimSchema>;

export const publishingClaimFormat: FileFormat<PublishingClaim> = {
  name: 'publishingClaim',
  version: 1,
  schema: publishingClaimSchema,
};

/** Whether the server holds a position from this phone, which a later launch may have to delete. */
export const publicationFormat: FileFormat<{ isPublished: boolean }> = {
  name: 'positionPublication',
  version: 1,
  schema: z.object({ isPublished: z.boolean() }),
};
