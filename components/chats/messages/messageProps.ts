import type { DisplayedMessage } from '@/domain/chats/outgoingMessage';

export type MessageOfKind<Kind extends DisplayedMessage['kind']> = Extract<DisplayedMessage, { kind: Kind }>;

/** The props of the component that renders one kind of message. */
export interface MessageProps<Kind extends DisplayedMessage['kind']> {
  message: MessageOfKind<Kind>;
  isOwn: boolean;
  /** Opens the message's options. */
  onLongPress: () => void;
  onOpenImage: () => void;
}
