import { type ReactElement, useMemo } from 'react';

import { mapColors } from '@/constants/mapColors';
import { type Theme, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { MapFeature, MapLayer } from '@/lib/platform/map/mapProvider';

import { createPointFeature } from './features';
import { createDiscStyle, createLabelStyle, createShadowStyle, OVERLAP_STYLE } from './layerStyles';
import { MapSource } from './MapSource';

const SHADOW_SPREAD = 8;
/** In ems. */
const LABEL_OFFSET = 2.45;

export interface PlaceMarker {
  id: string;
  coordinate: Coordinate;
  kind: 'numbered' | 'start' | 'destination' | 'regroup';
  /** Drawn inside a `numbered` marker. */
  number?: number;
  /** Drawn in a capsule below the marker. */
  label?: string;
  /** Replaces the colour of `kind`. */
  color?: string;
}

interface PlaceMarkersProps {
  /** Must be memoized. */
  places: readonly PlaceMarker[];
  onPress?: (placeId: string) => void;
}

function createPlaceFeature(
  { id, coordinate, kind, number, label, color }: PlaceMarker,
  { colors }: Theme,
): MapFeature {
  const discs = {
    numbered: { radius: 12, color: colors.primary },
    start: { radius: 6, color: mapColors.position },
    destination: { radius: 9, color: mapColors.destination },
    regroup: { radius: 12, color: colors.accent },
  };
  return createPointFeature(coordinate, {
    id,
    kind,
    radius: discs[kind].radius,
    color: color ?? discs[kind].color,
    ...(number !== undefined && { number: String(number) }),
    ...(label !== undefined && { label }),
  });
}

function createPlaceLayers(theme: Theme): MapLayer[] {
  const textSize = typography.caption.fontSize;
  return [
    { name: 'shadow', type: 'circle', style: createShadowStyle(['+', ['get', 'radius'], SHADOW_SPREAD]) },
    { name: 'disc', type: 'circle', style: createDiscStyle(['get', 'radius'], ['get', 'color']) },
    {
      name: 'number',
      type: 'symbol',
      filter: ['has', 'number'],
      style: { textField: ['get', 'number'], textSize, textColor: mapColors.onMarker, textPadding: 4 },
    },
    {
      name: 'flag',
      type: 'symbol',
      filter: ['==', ['get', 'kind'], 'regroup'],
      style: { ...OVERLAP_STYLE, iconImage: 'flag' },
    },
    {
      name: 'label',
      type: 'symbol',
      filter: ['has', 'label'],
      style: { ...createLabelStyle(theme, textSize), textOffset: [0, LABEL_OFFSET] },
    },
  ];
}

export function PlaceMarkers({ places, onPress }: PlaceMarkersProps): ReactElement {
  const theme = useTheme();
  const features = useMemo(() => places.map((place) => createPlaceFeature(place, theme)), [places, theme]);
  const layers = useMemo(() => createPlaceLayers(theme), [theme]);
  return (
    <MapSource name="placeMarkers" level="places" features={features} layers={layers} onPress={onPress} />
  );
}
