import { useSessionServices } from '@/contexts/RuntimeContext';
import { useGuidance } from '@/lib/hooks/guidance/useGuidance';

/** The chat that the navigation screen shows. A team trip attaches its own. */
export function useAttachedChat(): { chatId: string | null; attachChat: (chatId: string | null) => void } {
  const { guidance } = useSessionServices();
  return {
    chatId: useGuidance((state) => state.trip?.chatId ?? null),
    attachChat: (chatId) => guidance.attachChat(chatId),
  };
}
