import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useUserId } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { formatPublicId } from '@/domain/users/publicId';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';

interface OwnPublicId {
  /** Formatted for display. */
  publicId: string;
  copyPublicId: () => void;
  sharePublicId: () => void;
}

export function useOwnPublicId(): OwnPublicId {
  const { t } = useTranslation('friends');
  const { showToast, showError } = useToast();
  const publicId = formatPublicId(useUserProfile(useUserId()).publicId);

  function copyPublicId(): void {
    setStringAsync(publicId).then(() => showToast(t('shareId.copied')), showError);
  }

  function sharePublicId(): void {
    Share.share({ message: t('shareId.message', { publicId }) }).catch(copyPublicId);
  }

  return { publicId, copyPublicId, sharePublicId };
}
