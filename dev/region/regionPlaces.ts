import type { Geometry, Position } from 'geojson';

import { getElementAt } from '@/domain/array';
import type { Coordinate } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';
import type { MotisMatch } from '@/functions/src/routing/providers/motisPlaces';

import type { OsmFeature, OsmTags } from './osmExtract';

const PLACE_TAG_KEYS = ['amenity', 'tourism', 'leisure', 'historic', 'shop', 'natural'];

export interface RegionPlace extends MotisMatch {
  type: 'PLACE' | 'STOP' | 'ADDRESS';
  /** The place's node, or the nodes of its street or outline. */
  vertices: Coordinate[];
}

export function sortByDistance<Item extends Coordinate>(items: readonly Item[], origin: Coordinate): Item[] {
  return items.toSorted((first, second) => getDistanceM(first, origin) - getDistanceM(second, origin));
}

export function getCentroid(vertices: readonly Coordinate[]): Coordinate {
  return {
    lat: vertices.reduce((sum, { lat }) => sum + lat, 0) / vertices.length,
    lon: vertices.reduce((sum, { lon }) => sum + lon, 0) / vertices.length,
  };
}

function getPositions(geometry: Geometry): Position[] {
  if (geometry.type === 'Point') return [geometry.coordinates];
  if (geometry.type === 'LineString') return geometry.coordinates;
  if (geometry.type === 'Polygon') return geometry.coordinates.flat();
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat(2) : [];
}

function getVertices({ geometry }: OsmFeature): Coordinate[] {
  return getPositions(geometry).map(([lon = 0, lat = 0]) => ({ lat, lon }));
}

function classifyPlace(tags: OsmTags): Pick<RegionPlace, 'type' | 'category'> | null {
  if (tags.highway === 'bus_stop' || tags.railway === 'station') return { type: 'STOP', category: '' };
  const category = PLACE_TAG_KEYS.map((key) => tags[key]).find(Boolean);
  if (category) return { type: 'PLACE', category };
  return tags.highway ? { type: 'ADDRESS', category: '' } : null;
}

/** Returns the named points of interest, stops and streets among `features`, as MOTIS describes them. */
export function extractPlaces(features: readonly OsmFeature[], regionName: string): RegionPlace[] {
  const districts = features
    .filter(({ properties }) => properties.place === 'suburb')
    .map((feature) => ({ ...getCentroid(getVertices(feature)), name: feature.properties.name }));

  return features.flatMap((feature) => {
    const { name, 'addr:street': street, 'addr:housenumber': houseNumber } = feature.properties;
    const classification = classifyPlace(feature.properties);
    const vertices = getVertices(feature);
    if (!name || !classification || vertices.length === 0) return [];

    const isLine = feature.geometry.type === 'LineString';
    const center = isLine ? getElementAt(vertices, Math.floor(vertices.length / 2)) : getCentroid(vertices);
    const areas = [{ name: sortByDistance(districts, center)[0]?.name ?? regionName, default: true }];
    return [{ ...center, ...classification, name, street, houseNumber, areas, vertices }];
  });
}
