import { type ReactElement, useMemo } from 'react';

import { useTheme } from '@/contexts/ThemeContext';

import { createLineFeatures } from './features';
import { MapSource } from './MapSource';
import { createRouteGeometry, getLineProgress, type LinePosition } from './routeGeometry';
import {
  createAlternativeRouteLayers,
  createRouteLayers,
  type DrawnRoute,
  getRouteColors,
} from './routeStyle';
import { TransitStops, TransitWalks } from './TransitLegDetails';

interface RouteLineProps {
  route: DrawnRoute;
  /** Drawn pale, below the selected route. */
  isAlternative?: boolean;
  /** The line is dimmed up to this position. A change updates two gradients, never the geometry. */
  progress?: LinePosition | null;
  onPress?: () => void;
}

export function RouteLine({ route, isAlternative = false, progress, onPress }: RouteLineProps): ReactElement {
  const { isDark } = useTheme();
  const { polyline, congestionSpans, legs } = route;
  const geometry = useMemo(() => createRouteGeometry(polyline), [polyline]);
  const features = useMemo(() => createLineFeatures(geometry.vertices, { id: 'line' }), [geometry]);
  const colors = useMemo(
    () => getRouteColors(geometry, { congestionSpans, legs }),
    [geometry, congestionSpans, legs],
  );

  const lineProgress = progress ? getLineProgress(geometry, progress.segmentIndex, progress.coordinate) : 0;
  const layers = useMemo(
    () =>
      isAlternative ? createAlternativeRouteLayers(isDark) : createRouteLayers(colors, lineProgress, isDark),
    [isAlternative, isDark, colors, lineProgress],
  );

  const hasLegDetails = !isAlternative && legs.length > 0;
  // The walks are below the line, so that its travelled part covers them.
  return (
    <>
      {hasLegDetails && <TransitWalks line={geometry.vertices} legs={legs} />}
      <MapSource
        name="routeLine"
        level={isAlternative ? 'secondaryLines' : 'lines'}
        features={features}
        hasLineMetrics
        layers={layers}
        onPress={onPress}
      />
      {hasLegDetails && <TransitStops legs={legs} />}
    </>
  );
}
