import type { Actor } from '@valhallajs/valhallajs';
import { Router } from 'express';
import { z } from 'zod';

import { coordinateSchema } from '@/domain/geo/coordinate';
import { unitSystemSchema } from '@/domain/settings';
import type { StreetRouteRequest } from '@/functions/src/routing/providers/streetRouter';
import { buildValhallaRequest } from '@/functions/src/routing/providers/valhalla';

import { addSimulatedTraffic, singleLegRouteSchema } from './simulatedTraffic';
import { sendEngineError } from './valhallaApi';

const querySchema = z.object({
  alternatives: z.stringbool(),
  voice_units: unitSystemSchema,
  radiuses: z.string(),
  bearings: z.string().default(''),
  exclude: z.string().default(''),
});

const engineResponseSchema = z.looseObject({ routes: z.array(singleLegRouteSchema) });

function parseRequest(positions: string[], query: z.infer<typeof querySchema>): StreetRouteRequest {
  const waypoints = positions.map((position, index) => {
    const [lon, lat] = position.split(',').map(Number);
    const bearing = query.bearings.split(';')[index];
    return {
      ...coordinateSchema.parse({ lat, lon }),
      headingDeg: bearing ? Number.parseFloat(bearing) : null,
      snapRadiusM: Number(query.radiuses.split(';')[index]),
      isViaPoint: index > 0 && index < positions.length - 1,
    };
  });
  return {
    mode: 'drive',
    waypoints,
    avoidsMotorways: query.exclude.includes('motorway'),
    avoidsTolls: query.exclude.includes('toll'),
    units: query.voice_units,
    includesAlternatives: query.alternatives,
  };
}

/** Stands in for Mapbox Directions, with Valhalla's driving routes and simulated traffic. */
export function createMapboxApi(engine: Actor): Router {
  return Router()
    .get('/directions/v5/mapbox/driving-traffic/:positions', async ({ params, query }, response) => {
      const request = parseRequest(params.positions.split(';'), querySchema.parse(query));
      const body = engineResponseSchema.parse(await engine.route(buildValhallaRequest(request)));
      const routes = body.routes.map(addSimulatedTraffic);
      // Valhalla ranked the routes without the traffic.
      response.json({ ...body, routes: routes.sort((first, second) => first.duration - second.duration) });
    })
    .use(sendEngineError);
}
