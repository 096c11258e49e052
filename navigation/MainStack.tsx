import type { ReactElement } from 'react';

import { ReturnBarLayout } from '@/components/guidance/ReturnBarLayout';

import { chatsScreens } from './groups/chats';
import { communityScreens } from './groups/community';
import { friendsScreens } from './groups/friends';
import { guidanceScreens } from './groups/guidance';
import { profileScreens } from './groups/profile';
import { routingScreens } from './groups/routing';
import { sharingScreens } from './groups/sharing';
import { tracksScreens } from './groups/tracks';
import { MainTabs } from './MainTabs';
import { SessionEffects } from './SessionEffects';
import { Stack } from './stack';

export function MainStack(): ReactElement {
  return (
    <>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ReturnBarLayout>{children}</ReturnBarLayout>}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        {chatsScreens}
        {communityScreens}
        {friendsScreens}
        {guidanceScreens}
        {profileScreens}
        {routingScreens}
        {sharingScreens}
        {tracksScreens}
      </Stack.Navigator>
      <SessionEffects />
    </>
  );
}
