import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';

import type { IconName } from '@/constants/icons';
import { getElementAt } from '@/domain/array';
import { i18n } from '@/locales';
import type { TabParamList } from '@/navigation/types';

/** In the order of the tab navigator's screens. */
const TABS: { name: keyof TabParamList; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'Map', icon: 'map-outline', selectedIcon: 'map' },
  { name: 'Tracks', icon: 'map-marker-path', selectedIcon: 'map-marker-path' },
  { name: 'Chats', icon: 'chat-outline', selectedIcon: 'chat' },
  { name: 'Community', icon: 'compass-outline', selectedIcon: 'compass' },
  { name: 'Me', icon: 'account-outline', selectedIcon: 'account' },
];

export interface TabItem {
  label: string;
  icon: IconName;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function getTabItems({ state, descriptors, navigation }: BottomTabBarProps): TabItem[] {
  return state.routes.map((route, index) => {
    const { name, icon, selectedIcon } = getElementAt(TABS, index);
    const isSelected = index === state.index;
    return {
      label: i18n.t(`tabs.${name}`),
      icon: isSelected ? selectedIcon : icon,
      badgeCount: Number(descriptors[route.key]?.options.tabBarBadge ?? 0),
      isSelected,
      onPress() {
        void selectionAsync();
        const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!isSelected && !event.defaultPrevented) navigation.navigate(name);
      },
    };
  });
}
