import { useUserId } from '@/contexts/RuntimeContext';
import type { MessageContent } from '@/domain/chats/message';
import { getMessagePreview, getNamedUserIds } from '@/domain/chats/messagePreview';
import type { OutgoingContent } from '@/domain/chats/outgoingMessage';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';

/** Returns `content` as plain text, without its sender; an empty string for null. */
export function useMessagePreview(content: MessageContent | OutgoingContent | null): string {
  const userId = useUserId();
  const profiles = useUserProfiles(content ? getNamedUserIds(content) : []);
  if (!content) return '';
  return getMessagePreview(
    content,
    (id) => profiles.find((profile) => profile.id === id)?.nickname ?? '',
    userId,
  );
}
