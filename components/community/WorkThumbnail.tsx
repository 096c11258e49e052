import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { TrackThumbnail } from '@/components/tracks/TrackThumbnail';
import { FLOATING_SHADOW, radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Work } from '@/domain/tracks/work';

const BORDER_WIDTH = 3;

interface WorkThumbnailProps {
  work: Work;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A small framed map of a work, laid over its cover. */
export function WorkThumbnail({ work, size, style }: WorkThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface }, style]}>
      <TrackThumbnail polyline={work.polyline} width={size - 2 * BORDER_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: BORDER_WIDTH, borderRadius: radius.field + BORDER_WIDTH, boxShadow: FLOATING_SHADOW },
});
