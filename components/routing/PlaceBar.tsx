import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';

interface PlaceBarProps {
  /** The accessibility label, and the text while there is no `placeName`. */
  label: string;
  placeName?: string;
  detail?: string;
  onPress: () => void;
}

/** The capsule over a map that opens the place search. */
export function PlaceBar({ label, placeName, detail, onPress }: PlaceBarProps): ReactElement {
  return (
    <FloatingSurface style={styles.flexible}>
      <PressTarget
        label={label}
        accessibilityHint={detail}
        feedback="card"
        onPress={onPress}
        style={styles.bar}
      >
        {placeName ? <Icon name="map-marker" color="error" /> : <Icon name="magnify" />}
        <View style={styles.flexible}>
          <Text
            variant={placeName ? 'rowTitle' : 'body'}
            color={placeName ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={1}
          >
            {placeName ?? label}
          </Text>
          {detail !== undefined && (
            <Text variant="footnote" color="onSurfaceVariant" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
      </PressTarget>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  bar: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.full,
  },
});
