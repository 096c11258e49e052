import { useUserId } from '@/contexts/RuntimeContext';
import { getPeerId } from '@/domain/chats/chat';
import type { UserProfile } from '@/domain/users/userProfile';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';

/** The other user of a direct chat; null in a group. */
export function useChatPeer(chatId: string): UserProfile | null {
  const peerId = getPeerId(chatId, useUserId());
  return useUserProfiles(peerId ? [peerId] : [])[0] ?? null;
}
