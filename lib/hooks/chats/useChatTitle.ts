import { useUserId } from '@/contexts/RuntimeContext';
import { type Chat, getPeerId } from '@/domain/chats/chat';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';

import { useChat } from './useChat';

/** Pairs each chat with its title: a group's name, or the other user's nickname. */
export function useTitledChats(chats: readonly Chat[]): { chat: Chat; title: string }[] {
  const userId = useUserId();
  const peers = useUserProfiles(chats.flatMap(({ id }) => getPeerId(id, userId) ?? []));
  const nicknames = new Map<string | null, string>(peers.map(({ id, nickname }) => [id, nickname]));
  return chats.map((chat) => ({ chat, title: chat.name ?? nicknames.get(getPeerId(chat.id, userId)) ?? '' }));
}

/** Returns an empty string if the user is not a member of the chat. */
export function useChatTitle(chatId: string): string {
  const chat = useChat(chatId);
  return useTitledChats(chat ? [chat] : [])[0]?.title ?? '';
}
