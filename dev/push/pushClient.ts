import { z } from 'zod';

import { getDevServerUrl } from '@/dev/backend/addresses';
import { pushDataSchema } from '@/domain/push/pushPayload';

export const sentPushSchema = z.object({
  token: z.string(),
  title: z.string(),
  body: z.string(),
  data: pushDataSchema,
});
export type SentPush = z.infer<typeof sentPushSchema>;

/** Returns the notifications that the backend has sent to the device with `token`, newest first. */
export async function fetchSentPushes(token: string): Promise<SentPush[]> {
  const response = await fetch(getDevServerUrl(`/push/${encodeURIComponent(token)}`));
  return z.array(sentPushSchema).parse(await response.json());
}
