import type { RouteRequest } from '@/domain/routing/contracts';
import type { RoutePlan } from '@/domain/routing/routePlan';
import { createRoutingProviders } from '@/functions/src/routing/routingProviders';

import { startHttpServer } from './httpServer';
import { createRoutePlan } from './routes';

interface StubResponse {
  status?: number;
  /** A string is sent as it is, and anything else as JSON. */
  body?: unknown;
}

/** Starts a server that gives every request the same response. */
function startStubServer({ status = 200, body = null }: StubResponse = { status: 503 }) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return startHttpServer((response) => response.writeHead(status).end(text));
}

/** Points the real adapters at loopback servers. A provider without a stub response returns status 503. */
export async function startProviders(
  responses: Partial<Record<'mapbox' | 'valhalla' | 'motis', StubResponse>>,
  { mapboxToken = 'pk.test-token' } = {},
) {
  const mapbox = await startStubServer(responses.mapbox);
  const valhalla = await startStubServer(responses.valhalla);
  const motis = await startStubServer(responses.motis);
  const settings = { mapboxUrl: mapbox.url, mapboxToken, valhallaUrl: valhalla.url, motisUrl: motis.url };
  return { context: { ...createRoutingProviders(settings), getNowMs: Date.now }, mapbox, valhalla, motis };
}

/** Returns the path and the query parameters of the first request that `server` received. */
export function parseFirstRequest(server) {
  const { pathname, searchParams } = new URL(server.requests[0].url, server.url);
  return { path: pathname, query: Object.fromEntries(searchParams) };
}

export function createRouteRequest(
  plan: Partial<RoutePlan> = {},
  overrides: Partial<RouteRequest> = {},
): RouteRequest {
  return {
    origin: { lat: 48.125, lon: 11.375 },
    headingDeg: null,
    plan: { ...createRoutePlan(), destination: { lat: 48.625, lon: 11.875, name: 'Old Mill' }, ...plan },
    units: 'metric',
    includesAlternatives: true,
    ...overrides,
  };
}
