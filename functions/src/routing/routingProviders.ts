import { createMapboxRouter } from './providers/mapbox';
import {
  createMotisGeocoder,
  createMotisPlanner,
  type Geocoder,
  type TransitPlanner,
} from './providers/motis';
import type { StreetRouter } from './providers/streetRouter';
import { createValhallaRouter } from './providers/valhalla';

/** A deployed secret cannot be empty, so a deployment without Mapbox sets MAPBOX_TOKEN to `none`. */
const ABSENT_TOKENS = ['', 'none'];

export interface RoutingProviders {
  /** Plans driving routes with live traffic; null if it is not configured. */
  trafficRouter: StreetRouter | null;
  streetRouter: StreetRouter;
  transitPlanner: TransitPlanner;
  geocoder: Geocoder;
}

interface RoutingSettings {
  mapboxUrl: string;
  mapboxToken: string;
  valhallaUrl: string;
  motisUrl: string;
}

export function createRoutingProviders({
  mapboxUrl,
  mapboxToken,
  valhallaUrl,
  motisUrl,
}: RoutingSettings): RoutingProviders {
  const hasMapbox = !ABSENT_TOKENS.includes(mapboxToken);
  return {
    trafficRouter: hasMapbox ? createMapboxRouter({ url: mapboxUrl, token: mapboxToken }) : null,
    streetRouter: createValhallaRouter({ url: valhallaUrl }),
    transitPlanner: createMotisPlanner({ url: motisUrl }),
    geocoder: createMotisGeocoder({ url: motisUrl }),
  };
}
