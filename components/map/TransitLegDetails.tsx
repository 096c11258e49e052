import { type ReactElement, useMemo } from 'react';

import { mapColors } from '@/constants/mapColors';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { TransitLeg } from '@/domain/routing/transitLeg';
import type { MapFeature, MapLayer } from '@/lib/platform/map/mapProvider';

import { createLineFeatures, createPointFeature } from './features';
import { createDiscStyle, ROUND_LINE_STYLE } from './layerStyles';
import { MapSource } from './MapSource';

const LAYERS: MapLayer[] = [
  {
    name: 'walk',
    type: 'line',
    filter: ['==', ['get', 'kind'], 'walk'],
    style: { ...ROUND_LINE_STYLE, lineColor: mapColors.route, lineWidth: 6, lineDasharray: [0, 1.7] },
  },
  {
    name: 'stop',
    type: 'circle',
    filter: ['==', ['get', 'kind'], 'stop'],
    style: {
      ...createDiscStyle(['get', 'radius'], mapColors.markerOutline),
      circleStrokeColor: ['get', 'color'],
      circleStrokeWidth: 2,
    },
  },
];

function createLegFeatures(line: readonly Coordinate[], leg: TransitLeg): MapFeature[] {
  if (leg.mode === 'walk') {
    return createLineFeatures(line.slice(leg.startIndex, leg.endIndex + 1), { kind: 'walk' });
  }
  const properties = { kind: 'stop', color: leg.color ?? mapColors.route };
  return [
    ...leg.intermediateStops.map((stop) => createPointFeature(stop, { ...properties, radius: 2.5 })),
    ...[leg.from, leg.to].map((stop) => createPointFeature(stop, { ...properties, radius: 5 })),
  ];
}

interface TransitLegDetailsProps {
  line: readonly Coordinate[];
  legs: readonly TransitLeg[];
}

/** The dotted walks and the stops of a public transport route. */
export function TransitLegDetails({ line, legs }: TransitLegDetailsProps): ReactElement {
  const features = useMemo(() => legs.flatMap((leg) => createLegFeatures(line, leg)), [line, legs]);
  return <MapSource name="transitLegDetails" level="lines" features={features} layers={LAYERS} />;
}
