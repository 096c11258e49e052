import { type ReactElement, useMemo } from 'react';

import { mapColors } from '@/constants/mapColors';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { TransitLeg } from '@/domain/routing/transitLeg';
import type { MapFeature, MapLayer } from '@/lib/platform/map/mapProvider';

import { createLineFeatures, createPointFeature } from './features';
import { createDiscStyle, ROUND_LINE_STYLE } from './layerStyles';
import { MapSource } from './MapSource';

const WALK_LAYERS: MapLayer[] = [
  {
    name: 'dots',
    type: 'line',
    style: { ...ROUND_LINE_STYLE, lineColor: mapColors.route, lineWidth: 6, lineDasharray: [0, 1.7] },
  },
];

const STOP_LAYERS: MapLayer[] = [
  {
    name: 'disc',
    type: 'circle',
    style: {
      ...createDiscStyle(['get', 'radius'], mapColors.markerOutline),
      circleStrokeColor: ['get', 'color'],
      circleStrokeWidth: 2,
    },
  },
];

interface TransitWalksProps {
  line: readonly Coordinate[];
  legs: readonly TransitLeg[];
}

/** The dotted walks of a public transport route. */
export function TransitWalks({ line, legs }: TransitWalksProps): ReactElement {
  const features = useMemo(
    () =>
      legs
        .filter(({ mode }) => mode === 'walk')
        .flatMap(({ startIndex, endIndex }) => createLineFeatures(line.slice(startIndex, endIndex + 1), {})),
    [line, legs],
  );
  return <MapSource name="transitWalks" level="lines" features={features} layers={WALK_LAYERS} />;
}

function createStopFeatures(leg: TransitLeg): MapFeature[] {
  if (leg.mode === 'walk') return [];
  const color = leg.color ?? mapColors.route;
  return [
    ...leg.intermediateStops.map((stop) => createPointFeature(stop, { color, radius: 2.5 })),
    ...[leg.from, leg.to].map((stop) => createPointFeature(stop, { color, radius: 5 })),
  ];
}

export function TransitStops({ legs }: { legs: readonly TransitLeg[] }): ReactElement {
  const features = useMemo(() => legs.flatMap(createStopFeatures), [legs]);
  return <MapSource name="transitStops" level="lines" features={features} layers={STOP_LAYERS} />;
}
