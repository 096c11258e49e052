import { isSameDay } from 'date-fns/isSameDay';

import { MINUTE_MS } from '@/domain/time';

import type { DisplayedMessage } from './outgoingMessage';

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

/** A group is a sequence of one sender's messages in quick succession. */
export interface MessageRow {
  message: DisplayedMessage;
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
}

function areGrouped(earlier: DisplayedMessage | undefined, later: DisplayedMessage | undefined): boolean {
  if (!earlier || !later || earlier.kind === 'system' || later.kind === 'system') return false;
  return (
    earlier.senderId === later.senderId &&
    earlier.status === later.status &&
    isSameDay(earlier.sentAt, later.sentAt) &&
    later.sentAt.getTime() - earlier.sentAt.getTime() <= MAX_GROUP_INTERVAL_MS
  );
}

export function createMessageRows(messages: readonly DisplayedMessage[]): MessageRow[] {
  return messages.map((message, index) => {
    const previousMessage = messages[index - 1];
    return {
      message,
      isFirstOfDay: !previousMessage || !isSameDay(previousMessage.sentAt, message.sentAt),
      isFirstOfGroup: !areGrouped(previousMessage, message),
      isLastOfGroup: !areGrouped(message, messages[index + 1]),
    };
  });
}
