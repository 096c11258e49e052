import { mapColors } from '@/constants/mapColors';
import type { CongestionLevel, Route, VertexRange } from '@/domain/routing/route';
import type { MapFeature, MapLayer } from '@/lib/platform/map/mapProvider';

import { createLineFeatures, createPointFeature } from './features';
import { createDiscStyle, ROUND_LINE_STYLE, scaleWidthByZoom } from './layerStyles';
import { type ColorStop, createLineGradient, getLineProgress, type RouteGeometry } from './routeGeometry';

export type DrawnRoute = Pick<Route, 'polyline' | 'congestionSpans' | 'legs'>;

interface RouteColors {
  lineStops: ColorStop[];
  casingStops: ColorStop[];
}

const CONGESTION_COLORS: Record<CongestionLevel, string> = {
  low: mapColors.route,
  moderate: mapColors.moderateTraffic,
  heavy: mapColors.heavyTraffic,
  severe: mapColors.severeTraffic,
};

const LINE_FILTER: MapLayer['filter'] = ['==', ['get', 'kind'], 'line'];
const CASING_STYLE = { ...ROUND_LINE_STYLE, lineWidth: scaleWidthByZoom(9) };
const LINE_STYLE = { ...ROUND_LINE_STYLE, lineWidth: scaleWidthByZoom(6) };

export const ALTERNATIVE_ROUTE_LAYERS: MapLayer[] = [
  {
    name: 'casing',
    type: 'line',
    filter: LINE_FILTER,
    style: { ...CASING_STYLE, lineColor: mapColors.alternativeRouteCasing },
  },
  {
    name: 'line',
    type: 'line',
    filter: LINE_FILTER,
    style: { ...LINE_STYLE, lineColor: mapColors.alternativeRoute },
  },
];

const WALK_LAYER: MapLayer = {
  name: 'walk',
  type: 'line',
  filter: ['==', ['get', 'kind'], 'walk'],
  style: { ...ROUND_LINE_STYLE, lineColor: mapColors.route, lineWidth: 6, lineDasharray: [0, 1.7] },
};

const STOP_LAYER: MapLayer = {
  name: 'stop',
  type: 'circle',
  filter: ['==', ['get', 'kind'], 'stop'],
  style: {
    ...createDiscStyle(['get', 'radius'], mapColors.markerOutline),
    circleStrokeColor: ['get', 'color'],
    circleStrokeWidth: 2,
  },
};

/** Returns the whole line and, for public transport, its walks and stops. */
export function createRouteFeatures({ vertices }: RouteGeometry, legs: Route['legs']): MapFeature[] {
  const legFeatures = legs.flatMap(({ mode, startIndex, endIndex, from, intermediateStops, to, color }) => {
    if (mode === 'walk')
      return createLineFeatures(vertices.slice(startIndex, endIndex + 1), { kind: 'walk' });
    const properties = { kind: 'stop', color: color ?? mapColors.route };
    return [
      ...intermediateStops.map((stop) => createPointFeature(stop, { ...properties, radius: 2.5 })),
      ...[from, to].map((stop) => createPointFeature(stop, { ...properties, radius: 5 })),
    ];
  });
  return [...createLineFeatures(vertices, { id: 'line', kind: 'line' }), ...legFeatures];
}

function createColorStops(
  geometry: RouteGeometry,
  spans: readonly (VertexRange & { color: string })[],
  defaultColor: string,
): ColorStop[] {
  return [
    { progress: 0, color: defaultColor },
    ...spans.flatMap(({ startIndex, endIndex, color }) => [
      { progress: getLineProgress(geometry, startIndex), color },
      { progress: getLineProgress(geometry, endIndex), color: defaultColor },
    ]),
  ];
}

/** Colours a street route by congestion, and public transport by line, with gaps where the walks show. */
export function getRouteColors(
  geometry: RouteGeometry,
  { congestionSpans, legs }: Omit<DrawnRoute, 'polyline'>,
): RouteColors {
  if (legs.length === 0) {
    const spans = congestionSpans.map((span) => ({ ...span, color: CONGESTION_COLORS[span.level] }));
    return {
      lineStops: createColorStops(geometry, spans, mapColors.route),
      casingStops: createColorStops(geometry, [], mapColors.routeCasing),
    };
  }

  const rides = legs.filter(({ mode }) => mode !== 'walk');
  const lineSpans = rides.map((ride) => ({ ...ride, color: ride.color ?? mapColors.route }));
  const casingSpans = rides.map((ride) => ({ ...ride, color: mapColors.markerOutline }));
  return {
    lineStops: createColorStops(geometry, lineSpans, mapColors.transparent),
    casingStops: createColorStops(geometry, casingSpans, mapColors.transparent),
  };
}

export function createRouteLayers({ lineStops, casingStops }: RouteColors, progress: number): MapLayer[] {
  const casingGradient = createLineGradient(casingStops, progress, mapColors.travelledRouteCasing);
  const lineGradient = createLineGradient(lineStops, progress, mapColors.travelledRoute);
  return [
    WALK_LAYER,
    {
      name: 'casing',
      type: 'line',
      filter: LINE_FILTER,
      style: { ...CASING_STYLE, lineGradient: casingGradient },
    },
    { name: 'line', type: 'line', filter: LINE_FILTER, style: { ...LINE_STYLE, lineGradient } },
    STOP_LAYER,
  ];
}
