import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export const PLACE_NUMBER_SIZE = 26;

/** The number of a place, in the style of its map marker. */
export function PlaceNumber({ number }: { number: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: colors.primary }]}>
      <CompactTextScope>
        <Text variant="caption" color="onPrimary" isTabular>
          {number}
        </Text>
      </CompactTextScope>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: PLACE_NUMBER_SIZE,
    height: PLACE_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
