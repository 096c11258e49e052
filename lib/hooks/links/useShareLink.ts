import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useToast } from '@/contexts/ToastContext';
import { type AppLink, formatLink } from '@/domain/links/appLink';

interface LinkActions {
  /** Opens the system's share sheet, or copies the link if the sheet cannot open. */
  shareLink: (link: AppLink) => void;
  copyLink: (link: AppLink) => void;
}

export function useShareLink(): LinkActions {
  const { t } = useTranslation('chats');
  const { showToast, showError } = useToast();

  function copyLink(link: AppLink): void {
    setStringAsync(formatLink(link)).then(() => showToast(t('share.linkCopied')), showError);
  }

  function shareLink(link: AppLink): void {
    Share.share({ message: formatLink(link) }).catch(() => copyLink(link));
  }

  return { shareLink, copyLink };
}
