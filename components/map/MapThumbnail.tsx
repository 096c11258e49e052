import { Image } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';

import { mapColors } from '@/constants/mapColors';
import { FADE_DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/contexts/ThemeContext';
import type { Coordinate } from '@/domain/geo/coordinate';
import { useMapSnapshot } from '@/lib/hooks/map/useMapSnapshot';

import { getThumbnailLayout } from './thumbnailLayout';

const LARGE_THUMBNAIL_WIDTH = 160;

type MapThumbnailProps = {
  width: number;
  height: number;
  /** The height that a header covers. */
  topInset?: number;
  /** The colour of `line`. The default is the primary colour, for a track. */
  color?: string;
  style?: StyleProp<ViewStyle>;
} & ({ line: readonly Coordinate[]; coordinate?: never } | { coordinate: Coordinate; line?: never });

/** A picture of a line or a place, for rows and cards. It is decorative: its parent carries the label. */
export function MapThumbnail({
  line,
  coordinate,
  width,
  height,
  topInset = 0,
  color,
  style,
}: MapThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const layout = useMemo(
    () => getThumbnailLayout(line ?? [coordinate], { width, height }, topInset),
    [line, coordinate, width, height, topInset],
  );
  const snapshotUri = useMapSnapshot(layout?.viewport ?? null, { width, height });

  const lineColor = color ?? colors.primaryForeground;
  const lineWidth = width < LARGE_THUMBNAIL_WIDTH ? 2.5 : 4;
  const points = layout?.points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
  const start = layout?.points.at(0);
  const end = layout?.points.at(-1);

  return (
    <View
      aria-hidden
      style={[styles.thumbnail, { width, height, backgroundColor: colors.primaryContainer }, style]}
    >
      {snapshotUri !== null && (
        <Image
          source={snapshotUri}
          recyclingKey={snapshotUri}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
      {start && end && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {line && (
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
              <Polyline points={points} stroke={colors.surface} strokeWidth={lineWidth * 1.8} />
              <Polyline points={points} stroke={lineColor} strokeWidth={lineWidth} />
              <Circle
                cx={start.x}
                cy={start.y}
                r={lineWidth * 1.2}
                fill={colors.surface}
                stroke={lineColor}
                strokeWidth={lineWidth * 0.7}
              />
            </G>
          )}
          <Circle
            cx={end.x}
            cy={end.y}
            r={lineWidth * (line ? 1.5 : 2.4)}
            fill={mapColors.destination}
            stroke={mapColors.markerOutline}
            strokeWidth={lineWidth * 0.6}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', pointerEvents: 'none' },
});
