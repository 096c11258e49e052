import { Router } from 'express';

import { extractBusLines } from './busLines';
import { createMapboxApi } from './mapboxApi';
import { createMotisApi } from './motisApi';
import { readOsmData, readOsmFeatures } from './osmExtract';
import { createRegionInfo, getRegionName } from './regionInfo';
import { extractPlaces } from './regionPlaces';
import { createValhallaApi } from './valhallaApi';
import { startValhallaEngine } from './valhallaEngine';

/** Serves the dev region in the HTTP formats of the three routing providers. */
export async function createRegionRouter(): Promise<Router> {
  const engine = await startValhallaEngine();
  const places = extractPlaces(readOsmFeatures(), getRegionName());
  const info = await createRegionInfo(engine, places);

  return Router()
    .get('/info', (_request, response) => void response.json(info))
    .use('/valhalla', createValhallaApi(engine))
    .use('/mapbox', createMapboxApi(engine))
    .use('/motis', createMotisApi(engine, places, extractBusLines(readOsmData())));
}
