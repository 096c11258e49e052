import { unwrapLongitudes } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { MapFeature, MapFeatureProperties } from '@/lib/platform/map/mapProvider';

export function createPointFeature({ lat, lon }: Coordinate, properties: MapFeatureProperties): MapFeature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

/** Returns no feature for fewer than two vertices, which is not a valid LineString. */
export function createLineFeatures(
  line: readonly Coordinate[],
  properties: MapFeatureProperties,
): MapFeature[] {
  if (line.length < 2) return [];
  const coordinates = unwrapLongitudes(line).map(({ lat, lon }) => [lon, lat]);
  return [{ type: 'Feature', properties, geometry: { type: 'LineString', coordinates } }];
}
