import { type ReactElement, useMemo } from 'react';

import { mapColors } from '@/constants/mapColors';
import { useTheme } from '@/contexts/ThemeContext';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { MapLayer } from '@/lib/platform/map/mapProvider';

import { createLineFeatures } from './features';
import { ROUND_LINE_STYLE } from './layerStyles';
import { MapSource } from './MapSource';

interface TrackLineProps {
  /** Must be memoized. */
  line: readonly Coordinate[];
  /** The default is the primary colour. A friend's route has the friend's colour. */
  color?: string;
  /** For straight segments between places, which are not a travelled way. */
  isDashed?: boolean;
}

/** A line of one colour. */
export function TrackLine({ line, color, isDashed = false }: TrackLineProps): ReactElement {
  const { colors } = useTheme();
  const features = useMemo(() => createLineFeatures(line, {}), [line]);
  const layers = useMemo((): MapLayer[] => {
    const style = { ...ROUND_LINE_STYLE, lineColor: color ?? colors.primaryForeground, lineWidth: 4 };
    if (isDashed) return [{ name: 'dashes', type: 'line', style: { ...style, lineDasharray: [1.2, 1.8] } }];
    const casingColor = color === undefined ? colors.surface : mapColors.markerOutline;
    return [
      {
        name: 'casing',
        type: 'line',
        style: { ...style, lineColor: casingColor, lineWidth: 6.5, lineOpacity: 0.8 },
      },
      { name: 'line', type: 'line', style },
    ];
  }, [color, colors, isDashed]);

  return <MapSource name="trackLine" level="secondaryLines" features={features} layers={layers} />;
}
