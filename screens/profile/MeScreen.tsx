import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AppSettings } from '@/components/profile/AppSettings';
import { NavigationSettings } from '@/components/profile/NavigationSettings';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { ProfileLinks } from '@/components/profile/ProfileLinks';
import { Button } from '@/components/ui/Button';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabHeader } from '@/components/ui/TabHeader';
import { useTabBarClearance } from '@/contexts/TabBarContext';
import { useSignOut } from '@/lib/hooks/profile/useSignOut';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import type { TabScreenProps } from '@/navigation/types';

export function MeScreen({ navigation }: TabScreenProps<'Me'>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { scrollOffset, scrollProps } = useScreenScroll();
  const paddingBottom = useTabBarClearance();
  const { requestSignOut, isSigningOut } = useSignOut();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Me')} scrollOffset={scrollOffset} />
      <ScrollContent ref={scrollRef} {...scrollProps} contentContainerStyle={{ paddingBottom }}>
        <OfflineNotice message={t('offline')} />
        <ProfileCard />
        <ProfileLinks />
        <NavigationSettings />
        <AppSettings />
        <Button
          variant="surface"
          icon="logout"
          label={t('signOut.label')}
          isBusy={isSigningOut}
          onPress={() => void requestSignOut()}
        />
        <Button
          variant="plain"
          size="medium"
          label={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScrollContent>
    </Screen>
  );
}
