import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';

export function useChatMute(chatId: string): { isMuted: boolean; setMuted: (isMuted: boolean) => void } {
  const { chatStates } = useSessionServices();
  return {
    isMuted: useStore(chatStates.store, (state) => state.statesByChatId[chatId]?.isMuted ?? false),
    setMuted: (isMuted) => chatStates.setMuted(chatId, isMuted),
  };
}
