import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { AppError } from '@/domain/errors';
import type { UserProfile } from '@/domain/users/userProfile';

interface OwnProfileResult {
  profile: UserProfile | null;
  error: AppError | null;
  reloadProfile: () => void;
}

export function useOwnProfile(): OwnProfileResult {
  const { ownProfile } = useSessionServices();
  return { ...useStore(ownProfile.store), reloadProfile: () => ownProfile.reloadProfile() };
}
