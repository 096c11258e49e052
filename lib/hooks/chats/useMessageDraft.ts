import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';

import { useSendMessage } from './useSendMessage';

interface MessageDraft {
  draft: string;
  setDraft: (text: string) => void;
  /** Clears the draft at once, and restores it if the outbox refuses it. Does nothing for a blank draft. */
  sendDraft: () => void;
}

export function useMessageDraft(chatId: string): MessageDraft {
  const { messageDrafts } = useSessionServices();
  const sendMessage = useSendMessage(chatId);
  const getDraft = (): string => messageDrafts.store.getState()[chatId] ?? '';
  const setDraft = (text: string): void => messageDrafts.setDraft(chatId, text);

  async function sendDraft(): Promise<void> {
    // Read from the store, because a second tap can arrive before the next render.
    const text = getDraft().trim();
    if (text === '') return;
    setDraft('');
    const isAccepted = await sendMessage({ kind: 'text', body: { text } });
    if (!isAccepted) setDraft([text, getDraft()].filter(Boolean).join(' '));
  }

  return {
    draft: useStore(messageDrafts.store, (drafts) => drafts[chatId] ?? ''),
    setDraft,
    sendDraft: () => void sendDraft(),
  };
}
