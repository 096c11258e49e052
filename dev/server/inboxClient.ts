import { z } from 'zod';

import { getDevServerUrl } from '@/dev/backend/addresses';

export const inboxMessageSchema = z.object({ to: z.string(), text: z.string() });
export type InboxMessage = z.infer<typeof inboxMessageSchema>;

export interface SentCode {
  to: string;
  code: string;
}

/** Returns the sign-in codes that the backend has sent, newest first. */
export async function fetchSentCodes(): Promise<SentCode[]> {
  const response = await fetch(getDevServerUrl('/inbox'));
  const messages = z.array(inboxMessageSchema).parse(await response.json());
  return messages.map(({ to, text }) => ({ to, code: /\d+/.exec(text)?.[0] ?? '' }));
}
