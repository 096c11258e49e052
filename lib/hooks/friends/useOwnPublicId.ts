import { useTranslation } from 'react-i18next';

import { useUserId } from '@/contexts/RuntimeContext';
import { formatPublicId } from '@/domain/users/publicId';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useShareText } from '@/lib/hooks/links/useShareText';

interface OwnPublicId {
  /** Formatted for display. */
  publicId: string;
  copyPublicId: () => void;
  sharePublicId: () => void;
}

export function useOwnPublicId(): OwnPublicId {
  const { t } = useTranslation('friends');
  const { shareText, copyText } = useShareText(t('shareId.copied'));
  const publicId = formatPublicId(useUserProfile(useUserId()).publicId);
  return {
    publicId,
    copyPublicId: () => copyText(publicId),
    sharePublicId: () => shareText(t('shareId.message', { publicId })),
  };
}
