import type { Feature, Geometry } from 'geojson';

import type { OsmFeature, OsmTags } from '@/dev/region/osmExtract';

import { createSeaPolygon, isClosedLine, joinWays } from './seaPolygon';

export type FeatureKind =
  | 'sea'
  | 'land'
  | 'water'
  | 'green'
  | 'sand'
  | 'pier'
  | 'building'
  | 'path'
  | 'serviceRoad'
  | 'minorRoad'
  | 'majorRoad'
  | 'district';

type BaseMapFeature = Feature<Geometry, { kind: FeatureKind; name?: string }>;
type KindRule = [kind: FeatureKind, tagKey: string, tagValuePattern: RegExp];

const AREA_RULES: KindRule[] = [
  ['water', 'natural', /^water$/],
  ['green', 'natural', /^(wood|scrub|grassland)$/],
  ['green', 'landuse', /^(grass|forest|meadow|cemetery|orchard|vineyard)$/],
  ['green', 'leisure', /^(park|garden|pitch|golf_course|nature_reserve)$/],
  ['sand', 'natural', /^(beach|sand)$/],
  ['pier', 'man_made', /^(pier|breakwater|quay)$/],
  ['building', 'building', /./],
];

const RULES_BY_GEOMETRY_TYPE: Partial<Record<Geometry['type'], KindRule[]>> = {
  Polygon: AREA_RULES,
  MultiPolygon: AREA_RULES,
  LineString: [
    ['majorRoad', 'highway', /^(motorway|trunk|primary|secondary)(_link)?$/],
    ['minorRoad', 'highway', /^(tertiary(_link)?|residential|unclassified|living_street)$/],
    ['serviceRoad', 'highway', /^(service|pedestrian|track)$/],
    ['path', 'highway', /^(footway|path|cycleway|steps)$/],
  ],
  Point: [['district', 'place', /^(suburb|quarter|neighbourhood|village|hamlet)$/]],
};

function getFeatureKind(geometry: Geometry, tags: OsmTags): FeatureKind | undefined {
  const rules = RULES_BY_GEOMETRY_TYPE[geometry.type];
  const kind = rules?.find(([, key, pattern]) => pattern.test(tags[key] ?? ''))?.[0];
  // At full width a tunnel would hide the streets above it.
  return tags.tunnel === 'yes' && kind?.endsWith('Road') ? 'serviceRoad' : kind;
}

function createCoastFeatures(osmFeatures: OsmFeature[]): BaseMapFeature[] {
  const ways = osmFeatures.flatMap(({ geometry, properties }) =>
    properties.natural === 'coastline' && geometry.type === 'LineString' ? [geometry.coordinates] : [],
  );
  return joinWays(ways).map((coastline) =>
    isClosedLine(coastline)
      ? {
          type: 'Feature',
          properties: { kind: 'land' },
          geometry: { type: 'Polygon', coordinates: [coastline] },
        }
      : { type: 'Feature', properties: { kind: 'sea' }, geometry: createSeaPolygon(coastline) },
  );
}

/** Reduces an OpenStreetMap extract to what the preview's base map draws. */
export function createBaseMapFeatures(osmFeatures: OsmFeature[]): BaseMapFeature[] {
  const features = osmFeatures.flatMap(({ geometry, properties }): BaseMapFeature[] => {
    const kind = getFeatureKind(geometry, properties);
    return kind ? [{ type: 'Feature', geometry, properties: { kind, name: properties.name } }] : [];
  });
  return [...createCoastFeatures(osmFeatures), ...features];
}
