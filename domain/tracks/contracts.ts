import { z } from 'zod';

import { defineContract } from '@/domain/callable';
import { idSchema } from '@/domain/id';

const MAX_MEDIA_URL_COUNT = 1000;

export const publishTrackContract = defineContract({
  name: 'publishTrack',
  /** `revision` is the one that the user reviewed. */
  requestSchema: z.object({ trackId: idSchema, revision: z.int().min(1) }),
  responseSchema: z.null(),
});

export const unpublishTrackContract = defineContract({
  name: 'unpublishTrack',
  requestSchema: z.object({ trackId: idSchema }),
  responseSchema: z.null(),
});

export const deleteTrackContract = defineContract({
  name: 'deleteTrack',
  requestSchema: z.object({
    trackId: idSchema,
    /** The latest revision that the phone has seen; 0 if the track was never uploaded. */
    revision: z.int().min(0),
    /** The phone's uploaded attachments, which may be in no revision yet. */
    mediaUrls: z.array(z.string()).max(MAX_MEDIA_URL_COUNT),
  }),
  responseSchema: z.null(),
});
