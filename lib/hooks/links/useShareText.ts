import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { useToast } from '@/contexts/ToastContext';

interface TextActions {
  /** Opens the system's share sheet, or copies `text` if the sheet cannot open. */
  shareText: (text: string) => void;
  copyText: (text: string) => void;
}

/** `copiedMessage` is the toast that confirms a copy. */
export function useShareText(copiedMessage: string): TextActions {
  const { showToast, showError } = useToast();

  function copyText(text: string): void {
    setStringAsync(text).then(() => showToast(copiedMessage), showError);
  }

  function shareText(text: string): void {
    Share.share({ message: text }).catch(() => copyText(text));
  }

  return { shareText, copyText };
}
