import { z } from 'zod';

import { defineContract } from '@/domain/callable';

import { CODE_LENGTH } from './limits';
import { signInAddressSchema } from './signInAddress';

export const requestCodeContract = defineContract({
  name: 'requestCode',
  requestSchema: z.object({ address: signInAddressSchema }),
  responseSchema: z.null(),
});

export const verifyCodeContract = defineContract({
  name: 'verifyCode',
  requestSchema: z.object({
    address: signInAddressSchema,
    code: z.string().length(CODE_LENGTH).regex(/^\d+$/),
  }),
  responseSchema: z.object({ customToken: z.string() }),
});
