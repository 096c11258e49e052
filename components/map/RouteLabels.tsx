import { type ReactElement, useMemo } from 'react';

import { mapColors } from '@/constants/mapColors';
import { type Theme, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { MapLayer } from '@/lib/platform/map/mapProvider';

import { createPointFeature } from './features';
import { createLabelStyle, OVERLAP_STYLE } from './layerStyles';
import { MapSource } from './MapSource';

interface RouteLabel {
  id: string;
  coordinate: Coordinate;
  label: string;
  isSelected: boolean;
}

interface RouteLabelsProps {
  /** Must be memoized. */
  labels: readonly RouteLabel[];
  onPress?: (routeId: string) => void;
}

function createLabelLayers(theme: Theme): MapLayer[] {
  const style = { ...createLabelStyle(theme, typography.label.fontSize), ...OVERLAP_STYLE };
  return [
    { name: 'alternative', type: 'symbol', filter: ['==', ['get', 'kind'], 'alternative'], style },
    {
      name: 'selected',
      type: 'symbol',
      filter: ['==', ['get', 'kind'], 'selected'],
      style: { ...style, iconImage: 'labelSelected', textColor: mapColors.onMarker },
    },
  ];
}

/** The travel time of each route, in a capsule on its line. */
export function RouteLabels({ labels, onPress }: RouteLabelsProps): ReactElement {
  const theme = useTheme();
  const features = useMemo(
    () =>
      labels.map(({ id, coordinate, label, isSelected }) =>
        createPointFeature(coordinate, { id, label, kind: isSelected ? 'selected' : 'alternative' }),
      ),
    [labels],
  );
  const layers = useMemo(() => createLabelLayers(theme), [theme]);
  return (
    <MapSource name="routeLabels" level="labels" features={features} layers={layers} onPress={onPress} />
  );
}
