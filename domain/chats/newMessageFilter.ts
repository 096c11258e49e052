import type { Message } from './message';

/**
 * Returns a function that takes each successive history of a chat, and returns the messages that are new
 * since `startedAt`. It compares ids, because two simultaneous messages can arrive out of `sentAt` order.
 */
export function createNewMessageFilter(startedAt: Date): (messages: readonly Message[]) => Message[] {
  const seenIds = new Set<string>();
  let since = startedAt;

  return (messages) => {
    const newMessages = messages.filter(({ id, sentAt }) => sentAt >= since && !seenIds.has(id));
    messages.forEach(({ id }) => seenIds.add(id));
    // `startedAt` comes from the phone's clock, which can be ahead of the server's.
    const newestMessage = messages.at(-1);
    if (newestMessage && newestMessage.sentAt < since) since = newestMessage.sentAt;
    return newMessages;
  };
}
