import { formatPublicId } from '@/domain/users/publicId';
import type { UserProfile } from '@/domain/users/userProfile';
import { i18n } from '@/locales';

/** Returns undefined for the placeholder of a profile that is deleted or not loaded. */
export function formatPublicIdLabel({ publicId }: UserProfile): string | undefined {
  return publicId === '' ? undefined : i18n.t('friends:publicId', { publicId: formatPublicId(publicId) });
}
