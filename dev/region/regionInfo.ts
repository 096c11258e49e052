import { basename } from 'node:path';

import type { Actor } from '@valhallajs/valhallajs';
import { z } from 'zod';

import { getElementAt } from '@/domain/array';
import type { NamedCoordinate } from '@/domain/geo/coordinate';

import { getExtractPath } from './osmExtract';
import type { RegionInfo } from './regionClient';
import { getCentroid, type RegionPlace, sortByDistance } from './regionPlaces';

const locateResponseSchema = z.tuple([
  z.object({ edges: z.array(z.object({ correlated_lat: z.number(), correlated_lon: z.number() })) }),
]);

/** "port-alder.osm.pbf" gives "Port Alder". */
export function getRegionName(): string {
  return basename(getExtractPath(), '.osm.pbf')
    .split('-')
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}

async function snapToRoad(engine: Actor, { lat, lon, name }: NamedCoordinate): Promise<NamedCoordinate> {
  const response = await engine.locate({ locations: [{ lat, lon }], costing: 'auto' });
  const edge = getElementAt(locateResponseSchema.parse(response)[0].edges, 0);
  return { lat: edge.correlated_lat, lon: edge.correlated_lon, name };
}

export async function createRegionInfo(engine: Actor, places: RegionPlace[]): Promise<RegionInfo> {
  const center = getCentroid(places);
  const pointsOfInterest = sortByDistance(places, center).filter(({ type }) => type === 'PLACE');
  const stadium = pointsOfInterest.find(({ category }) => category === 'stadium');
  const latitudes = places.map(({ lat }) => lat).sort((first, second) => first - second);
  const longitudes = places.map(({ lon }) => lon).sort((first, second) => first - second);

  return {
    name: getRegionName(),
    center,
    bounds: {
      south: getElementAt(latitudes, 0),
      west: getElementAt(longitudes, 0),
      north: getElementAt(latitudes, places.length - 1),
      east: getElementAt(longitudes, places.length - 1),
    },
    start: await snapToRoad(engine, stadium ?? getElementAt(pointsOfInterest, 0)),
    places: pointsOfInterest
      .map(({ lat, lon, name }) => ({ lat, lon, name }))
      .sort((first, second) => first.name.localeCompare(second.name, 'en')),
  };
}
