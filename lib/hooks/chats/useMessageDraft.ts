import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';

export function useMessageDraft(chatId: string): { draft: string; setDraft: (text: string) => void } {
  const { messageDrafts } = useSessionServices();
  return {
    draft: useStore(messageDrafts.store, (drafts) => drafts[chatId] ?? ''),
    setDraft: (text) => messageDrafts.setDraft(chatId, text),
  };
}
