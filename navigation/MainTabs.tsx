import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBarProvider } from '@/contexts/TabBarContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useTotalUnreadCount } from '@/lib/hooks/chats/useTotalUnreadCount';
import { useIncomingRequestCount } from '@/lib/hooks/friends/useIncomingRequestCount';
import { ChatsScreen } from '@/screens/chats/ChatsScreen';
import { CommunityScreen } from '@/screens/community/CommunityScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { MeScreen } from '@/screens/profile/MeScreen';
import { TracksScreen } from '@/screens/tracks/TracksScreen';

import { DockedTabBar } from './tabBar/DockedTabBar';
import { FloatingTabBar } from './tabBar/FloatingTabBar';
import { getTabItems } from './tabBar/tabItems';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  const TabBar = useTheme().isMaterial ? DockedTabBar : FloatingTabBar;
  const chatsBadgeCount = useTotalUnreadCount() + useIncomingRequestCount();

  return (
    <TabBarProvider>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar items={getTabItems(props)} />}
      >
        <Tabs.Screen name="Map" component={MapScreen} />
        <Tabs.Screen name="Tracks" component={TracksScreen} />
        <Tabs.Screen name="Chats" component={ChatsScreen} options={{ tabBarBadge: chatsBadgeCount }} />
        <Tabs.Screen name="Community" component={CommunityScreen} />
        <Tabs.Screen name="Me" component={MeScreen} />
      </Tabs.Navigator>
    </TabBarProvider>
  );
}
