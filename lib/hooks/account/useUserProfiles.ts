import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { getElementAt } from '@/domain/array';
import type { UserProfile } from '@/domain/users/userProfile';

/** Returns one profile per id, in order. A deleted account, or one not loaded yet, has a generic nickname. */
export function useUserProfiles(userIds: readonly string[]): UserProfile[] {
  const { t } = useTranslation();
  const { profiles } = useSessionServices();
  // Callers pass a new array on each render; the joined ids change only with its content.
  const joinedIds = userIds.join('/');
  const stableIds = useMemo(() => (joinedIds === '' ? [] : joinedIds.split('/')), [joinedIds]);
  const cachedProfiles = useStore(
    profiles.store,
    useShallow((profilesById) => stableIds.map((id) => profilesById[id])),
  );

  useEffect(() => stableIds.forEach((id) => profiles.refreshProfile(id)), [profiles, stableIds]);

  return useMemo(
    () =>
      stableIds.map(
        (id, index) =>
          cachedProfiles[index] ?? { id, publicId: '', nickname: t('unknownUser'), avatarUrl: null },
      ),
    [cachedProfiles, stableIds, t],
  );
}

export function useUserProfile(userId: string): UserProfile {
  return getElementAt(useUserProfiles([userId]), 0);
}
