import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeCamera } from '@/components/home/HomeCamera';
import { HomeCard } from '@/components/home/HomeCard';
import { HomeLayers } from '@/components/home/HomeLayers';
import { HomeNotices } from '@/components/home/HomeNotices';
import { HomeSearchBar } from '@/components/home/HomeSearchBar';
import { MapControls } from '@/components/map/MapControls';
import { MapView } from '@/components/map/MapView';
import { ModeSwitch } from '@/components/routing/ModeSwitch';
import { Screen } from '@/components/ui/Screen';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import { useTabBarClearance } from '@/contexts/TabBarContext';
import type { TravelMode } from '@/domain/travelMode';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useEnsureLocationPermission } from '@/lib/hooks/location/useEnsureLocationPermission';
import { useHomeMapState } from '@/lib/hooks/map/useHomeMapState';
import { useFriendLocationUpdates } from '@/lib/hooks/sharing/useFriendLocations';
import { useAndroidBackHandler } from '@/lib/hooks/useAndroidBackHandler';
import type { TabScreenProps } from '@/navigation/types';

/** The two map controls with the space around them, which the footer must not cover. */
const CONTROLS_HEIGHT = 2 * MIN_TOUCH_TARGET + 3 * spacing.md;

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>): ReactElement {
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const ensureLocationPermission = useEnsureLocationPermission();
  const defaultMode = useSetting('defaultMode');
  const [mode = defaultMode, setMode] = useState<TravelMode>();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const { selection, cameraTarget, setCameraTarget, selectFriend, selectCoordinate, clearSelection } =
    useHomeMapState(route.params);
  useFriendLocationUpdates(isFocused);
  useAndroidBackHandler(clearSelection, isFocused && selection !== null);

  async function centerOnUser(): Promise<void> {
    if (await ensureLocationPermission({ allowsApproximate: true })) setCameraTarget('user');
  }

  return (
    <Screen>
      <MapView
        padding={{ top: headerHeight, right: spacing.xxl, bottom: footerHeight, left: spacing.xxl }}
        onPress={clearSelection}
        onLongPress={selectCoordinate}
        onUserGesture={() => setCameraTarget('none')}
      >
        <HomeCamera target={cameraTarget} selection={selection} />
        <HomeLayers selection={selection} onSelectFriend={selectFriend} />
      </MapView>
      <View
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        style={[styles.overlay, styles.header, { paddingTop: top + spacing.sm }]}
      >
        <HomeSearchBar
          onSearchPress={() => navigation.navigate('PlaceSearch', { mode })}
          onProfilePress={() => navigation.navigate('Me')}
        />
        <ModeSwitch mode={mode} onChange={setMode} />
      </View>
      <MapControls
        top={headerHeight + spacing.md}
        isCentered={cameraTarget === 'user'}
        onRecenter={() => void centerOnUser()}
      />
      <View style={[styles.overlay, styles.footerArea, { top: headerHeight + CONTROLS_HEIGHT }]}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: tabBarClearance }]}
        >
          {selection === null && <HomeNotices />}
          <HomeCard
            selection={selection}
            onSelectFriend={selectFriend}
            onRoute={(destination) => navigation.navigate('RoutePreview', { destination, mode })}
            onClose={clearSelection}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  header: { top: 0 },
  footerArea: { bottom: 0, justifyContent: 'flex-end' },
  footer: { flexShrink: 1, gap: spacing.sm, pointerEvents: 'box-none' },
});
