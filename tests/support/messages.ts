import type { Message, MessageContent } from '@/domain/chats/message';

export function createTextContent(text: string) {
  return { kind: 'text', body: { text } } satisfies MessageContent;
}

export function createMessage(overrides: Partial<Message> = {}): Message {
  const fields = { id: crypto.randomUUID(), chatId: 'chat', senderId: 'theo', sentAt: new Date() };
  return { ...fields, ...createTextContent('Hello'), ...overrides };
}

export function getTexts(messages: MessageContent[]) {
  return messages.flatMap((message) => (message.kind === 'text' ? message.body.text : []));
}
