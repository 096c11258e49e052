import { z } from 'zod';

import { defineContract } from '@/domain/callable';

import { contentTypeSchema } from './media';

export const presignUploadContract = defineContract({
  name: 'presignUpload',
  requestSchema: z.object({
    /** Random, so the object's key is unguessable; stable, so a retry leaves no second object. */
    mediaId: z.uuidv4(),
    contentType: contentTypeSchema,
    sizeBytes: z.int().positive(),
  }),
  responseSchema: z.object({ uploadUrl: z.string(), url: z.string() }),
});

export const deleteMediaContract = defineContract({
  name: 'deleteMedia',
  requestSchema: z.object({ url: z.string() }),
  responseSchema: z.null(),
});
