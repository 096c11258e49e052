import type { ReactElement } from 'react';

import { useOwnProfile } from '@/lib/hooks/account/useOwnProfile';
import { ProfileLoadingScreen } from '@/screens/auth/ProfileLoadingScreen';
import { ProfileSetupScreen } from '@/screens/auth/ProfileSetupScreen';

import { MainStack } from './MainStack';

export function SignedInNavigator(): ReactElement {
  const { profile } = useOwnProfile();
  if (profile === null) return <ProfileLoadingScreen />;
  if (profile.nickname === '') return <ProfileSetupScreen />;
  return <MainStack />;
}
