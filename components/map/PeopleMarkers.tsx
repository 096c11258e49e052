import { type ReactElement, useMemo } from 'react';

import { mapColors } from '@/constants/mapColors';
import { typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Coordinate } from '@/domain/geo/coordinate';
import { NAVIGATING_POSITION_INTERVAL_MS } from '@/domain/positions/livePosition';
import { useInterpolatedMarkers } from '@/lib/hooks/map/useInterpolatedMarkers';
import type { MapLayer } from '@/lib/platform/map/mapProvider';

import { createPointFeature } from './features';
import { createDiscStyle, createLabelStyle, createShadowStyle, OVERLAP_STYLE } from './layerStyles';
import { MapSource } from './MapSource';
import { useMapViewState } from './MapViewContext';

const DISC_RADIUS = 16.5;
const SHADOW_RADIUS = 26;
/** Extends an initial's collision box to its disc, so that no label shows half covered. */
const INITIAL_PADDING = 9;
/** In ems. */
const LABEL_OFFSET = 2.85;
/**
 * A layer draws all of its features before the next layer starts, so a single set of layers would show
 * the initial of a covered marker through the one above it. Markers are spread over this many sets.
 */
const MAX_Z_INDEX_COUNT = 8;

export interface PersonMarker {
  id: string;
  coordinate: Coordinate;
  initial: string;
  color: string;
  label: string;
  isLeader?: boolean;
  isDimmed?: boolean;
}

interface PeopleMarkersProps {
  /** Must be memoized, with a stable order. */
  people: readonly PersonMarker[];
  onPress?: (personId: string) => void;
}

function createDiscLayers(zIndex: number): MapLayer[] {
  const filter: MapLayer['filter'] = ['==', ['get', 'zIndex'], zIndex];
  return [
    {
      name: `disc${zIndex}`,
      type: 'circle',
      filter,
      style: {
        ...createDiscStyle(DISC_RADIUS, ['get', 'color']),
        circleStrokeColor: ['get', 'outlineColor'],
      },
    },
    {
      name: `initial${zIndex}`,
      type: 'symbol',
      filter,
      style: {
        ...OVERLAP_STYLE,
        textField: ['get', 'initial'],
        textSize: typography.label.fontSize,
        textColor: mapColors.onMarker,
        textPadding: INITIAL_PADDING,
      },
    },
  ];
}

/** Friends or team members, from one source. Overlapping markers are all drawn; only labels are hidden. */
export function PeopleMarkers({ people, onPress }: PeopleMarkersProps): ReactElement {
  const theme = useTheme();
  const { isAnimated } = useMapViewState();
  const drawnPeople = useInterpolatedMarkers(people, isAnimated ? NAVIGATING_POSITION_INTERVAL_MS : 0);
  const zIndexCount = Math.min(people.length, MAX_Z_INDEX_COUNT);

  const features = useMemo(
    () =>
      drawnPeople.map(({ id, coordinate, initial, color, label, isLeader, isDimmed }, index) =>
        createPointFeature(coordinate, {
          id,
          initial,
          label,
          color: isDimmed ? theme.colors.outline : color,
          outlineColor: isLeader ? theme.colors.accent : mapColors.markerOutline,
          zIndex: index % MAX_Z_INDEX_COUNT,
        }),
      ),
    [drawnPeople, theme],
  );
  const layers = useMemo(
    (): MapLayer[] => [
      { name: 'shadow', type: 'circle', style: createShadowStyle(SHADOW_RADIUS) },
      {
        name: 'label',
        type: 'symbol',
        style: { ...createLabelStyle(theme, typography.caption.fontSize), textOffset: [0, LABEL_OFFSET] },
      },
      ...Array.from({ length: zIndexCount }, (_, zIndex) => createDiscLayers(zIndex)).flat(),
    ],
    [theme, zIndexCount],
  );

  return (
    <MapSource name="peopleMarkers" level="people" features={features} layers={layers} onPress={onPress} />
  );
}
