import { mapColors } from '@/constants/mapColors';
import type { CongestionLevel, Route, VertexRange } from '@/domain/routing/route';
import type { MapLayer } from '@/lib/platform/map/mapProvider';

import { ROUND_LINE_STYLE, scaleWidthByZoom } from './layerStyles';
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

const CASING_STYLE = { ...ROUND_LINE_STYLE, lineWidth: scaleWidthByZoom(9) };
const LINE_STYLE = { ...ROUND_LINE_STYLE, lineWidth: scaleWidthByZoom(6) };

export function createAlternativeRouteLayers(isDark: boolean): MapLayer[] {
  const casingColor = isDark ? mapColors.nightAlternativeRouteCasing : mapColors.alternativeRouteCasing;
  const lineColor = isDark ? mapColors.nightAlternativeRoute : mapColors.alternativeRoute;
  return [
    { name: 'casing', type: 'line', style: { ...CASING_STYLE, lineColor: casingColor } },
    { name: 'line', type: 'line', style: { ...LINE_STYLE, lineColor } },
  ];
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

export function createRouteLayers(
  { lineStops, casingStops }: RouteColors,
  progress: number,
  isDark: boolean,
): MapLayer[] {
  const travelledCasingColor = isDark ? mapColors.nightTravelledRouteCasing : mapColors.travelledRouteCasing;
  const travelledLineColor = isDark ? mapColors.nightTravelledRoute : mapColors.travelledRoute;
  const casingGradient = createLineGradient(casingStops, progress, travelledCasingColor);
  const lineGradient = createLineGradient(lineStops, progress, travelledLineColor);
  return [
    { name: 'casing', type: 'line', style: { ...CASING_STYLE, lineGradient: casingGradient } },
    { name: 'line', type: 'line', style: { ...LINE_STYLE, lineGradient } },
  ];
}
