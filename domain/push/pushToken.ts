import { z } from 'zod';

/** An APNs or FCM device token. The character set matters: APNs receives the token in a URL path. */
export const pushTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[\w:-]{1,4096}$/),
});
export type PushToken = z.infer<typeof pushTokenSchema>;
