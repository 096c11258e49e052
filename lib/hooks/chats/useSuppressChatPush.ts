import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSessionServices } from '@/contexts/RuntimeContext';

/** Hides the push banners of the chat while the calling screen is focused. */
export function useSuppressChatPush(chatId: string): void {
  const { push } = useSessionServices();
  const isFocused = useIsFocused();

  // With useFocusEffect, a chat would blur after the chat pushed above it has mounted, and clear its id.
  useEffect(() => {
    if (!isFocused) return undefined;
    push.setOpenChatId(chatId);
    return () => push.setOpenChatId(null);
  }, [chatId, isFocused, push]);
}
