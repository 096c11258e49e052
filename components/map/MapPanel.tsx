import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { FLOATING_SHADOW, PANEL_MARGIN, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useFloatingBottomOffset } from '@/lib/hooks/useFloatingBottomOffset';

interface MapPanelProps {
  /** Receives the distance from the panel's top to the bottom of the screen: MapView's `padding.bottom`. */
  onHeightChange?: (height: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card that floats over the bottom of a map and leaves the map usable. */
export function MapPanel({ onHeightChange, style, children }: MapPanelProps): ReactElement {
  const { colors, isDark } = useTheme();
  const bottom = useFloatingBottomOffset();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (height > 0) onHeightChange?.(height + bottom);
  }, [height, bottom, onHeightChange]);

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[
        styles.panel,
        {
          bottom,
          backgroundColor: colors.surface,
          borderColor: isDark ? colors.outlineVariant : colors.surface,
        },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: PANEL_MARGIN,
    right: PANEL_MARGIN,
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.sheet,
    boxShadow: FLOATING_SHADOW,
  },
});
