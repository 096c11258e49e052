import { type ReactElement, use, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { SlidingIndicator } from '@/components/ui/SlidingIndicator';
import { radius, spacing } from '@/constants/theme';
import { TAB_BAR_HEIGHT, TabBarCompactContext } from '@/contexts/TabBarContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useFloatingBottomOffset } from '@/lib/hooks/useFloatingBottomOffset';

import { TabButton } from './TabButton';
import type { TabItem } from './tabItems';

const CAPSULE_INSET = 5;
const COMPACT_SCALE = 52 / TAB_BAR_HEIGHT;

/** The iOS tab bar: a glass capsule over the content. */
export function FloatingTabBar({ items }: { items: TabItem[] }): ReactElement {
  const { springs } = useTheme();
  const bottom = useFloatingBottomOffset();
  const tabWidth = (useWindowDimensions().width - 2 * (spacing.lg + CAPSULE_INSET)) / items.length;
  const selectedIndex = items.findIndex((item) => item.isSelected);
  const isCompact = use(TabBarCompactContext);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isCompact?.get() ? COMPACT_SCALE : 1, springs.move) }],
  }));

  useEffect(() => isCompact?.set(false), [isCompact, selectedIndex]);

  return (
    <Animated.View style={[styles.bar, { bottom }, scaleStyle]}>
      <FloatingSurface style={styles.capsule}>
        <View role="tablist" style={styles.tabs}>
          <SlidingIndicator offsetX={selectedIndex * tabWidth} width={tabWidth} color="primaryContainer" />
          {items.map((item) => (
            <TabButton key={item.label} {...item} />
          ))}
        </View>
      </FloatingSurface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: spacing.lg, right: spacing.lg, transformOrigin: 'bottom' },
  capsule: { height: TAB_BAR_HEIGHT, padding: CAPSULE_INSET },
  tabs: { flex: 1, flexDirection: 'row', borderRadius: radius.full, overflow: 'hidden' },
});
