import { Router } from 'express';

import { readOsmFeatures } from '@/dev/region/osmExtract';

import { createBaseMapFeatures } from './baseMapFeatures';

/** Serves the dev region as GeoJSON, in place of Mapbox's tiles. */
export function createBaseMapRouter(): Router {
  let geoJson: string | undefined;
  return Router().get('/', (_request, response) => {
    geoJson ??= JSON.stringify({
      type: 'FeatureCollection',
      features: createBaseMapFeatures(readOsmFeatures()),
    });
    response.type('application/geo+json').send(geoJson);
  });
}
