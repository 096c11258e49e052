import type { DisplayedMessage } from '@/domain/chats/outgoingMessage';

/** The props of the component that draws one kind of message. */
export interface MessageProps<Kind extends DisplayedMessage['kind']> {
  message: Extract<DisplayedMessage, { kind: Kind }>;
  isOwn: boolean;
  /** Opens the message's options. */
  onLongPress: () => void;
  onOpenImage: () => void;
}
