import type { Actor } from '@valhallajs/valhallajs';
import express, { type ErrorRequestHandler, Router } from 'express';
import { z } from 'zod';

/** The codes with which Valhalla's HTTP server reports the engine's errors under `format=osrm`. */
const OSRM_CODE_BY_ENGINE_CODE: Record<number, string> = {
  154: 'DistanceExceeded',
  170: 'NoRoute',
  171: 'NoSegment',
  442: 'NoRoute',
};

const engineErrorSchema = z.object({ code: z.number(), httpCode: z.number(), message: z.string() });

export const sendEngineError: ErrorRequestHandler = (error, _request, response, next) => {
  const engineError = engineErrorSchema.safeParse(error).data;
  if (!engineError) return next(error);
  const code = OSRM_CODE_BY_ENGINE_CODE[engineError.code] ?? 'InvalidOptions';
  response.status(engineError.httpCode).json({ code, message: engineError.message });
};

/** Stands in for Valhalla's HTTP server. */
export function createValhallaApi(engine: Actor): Router {
  return Router()
    .post('/route', express.json(), async (request, response) => {
      response.json(await engine.route(z.looseObject({}).parse(request.body)));
    })
    .use(sendEngineError);
}
