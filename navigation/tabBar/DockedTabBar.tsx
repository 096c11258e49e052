import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SlidingIndicator } from '@/components/ui/SlidingIndicator';
import { TAB_BAR_HEIGHT } from '@/contexts/TabBarContext';
import { useTheme } from '@/contexts/ThemeContext';

import { TabButton } from './TabButton';
import type { TabItem } from './tabItems';

const INDICATOR_WIDTH = 56;

/** The Android tab bar: a Material 3 navigation bar below the content. */
export function DockedTabBar({ items }: { items: TabItem[] }): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const tabWidth = useWindowDimensions().width / items.length;
  const selectedIndex = items.findIndex((item) => item.isSelected);

  return (
    <View style={{ paddingBottom: bottom, backgroundColor: colors.surfaceVariant }}>
      <View style={styles.indicatorTrack}>
        <SlidingIndicator
          offsetX={(selectedIndex + 0.5) * tabWidth - INDICATOR_WIDTH / 2}
          width={INDICATOR_WIDTH}
          color="primaryContainer"
        />
      </View>
      <View role="tablist" style={styles.tabs}>
        {items.map((item) => (
          <TabButton key={item.label} {...item} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicatorTrack: { position: 'absolute', top: 6, left: 0, right: 0, height: 32 },
  tabs: { height: TAB_BAR_HEIGHT, flexDirection: 'row' },
});
