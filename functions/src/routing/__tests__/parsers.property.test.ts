import { AppError } from '@/domain/errors';
import { decodePolyline } from '@/domain/geo/polyline';
import { parseDirections } from '@/domain/routing/directions/parseDirections';
import { placeSchema } from '@/domain/routing/place';
import { routeSchema } from '@/domain/routing/route';
import { PROPERTY_OPTIONS } from '@/tests/support/properties';
import {
  createDirectionsResponse,
  createMotisItinerary,
  createMotisLeg,
  createMotisMatch,
} from '@/tests/support/providerResponses';
import fc from 'fast-check';
import { z } from 'zod';

import { createTransitPath } from '../paths/transitPath';
import { parseItineraries } from '../providers/motisItineraries';
import { parsePlaces } from '../providers/motisPlaces';

function hasIndexesOnLine({ polyline, steps, congestionSpans, speedLimitSpans, legs }) {
  const vertexCount = decodePolyline(polyline).length;
  const endIndexes = [...congestionSpans, ...speedLimitSpans, ...legs].map((range) => range.endIndex);
  return (
    vertexCount >= 2 &&
    [...steps.map((step) => step.startIndex), ...endIndexes].every((index) => index < vertexCount)
  );
}

const pathsSchema = z.array(
  routeSchema
    .omit({ id: true, mode: true, origin: true, destination: true })
    .refine(hasIndexesOnLine)
    .refine(({ steps }) => steps.at(-1).maneuver.type === 'arrive'),
);

const PARSERS = [
  {
    name: 'Directions',
    parse: parseDirections,
    resultSchema: pathsSchema,
    sample: createDirectionsResponse({
      duration_typical: 15,
      leg: { annotation: { congestion_numeric: [0, 50, null, 90], maxspeed: [{ speed: 50, unit: 'km/h' }] } },
      departure: {
        voiceInstructions: [{ announcement: 'Turn right.', distanceAlongGeometry: 50 }],
        bannerInstructions: [
          { sub: { components: [{ type: 'lane', directions: ['right'], active: true }] } },
        ],
      },
    }),
  },
  {
    name: 'MOTIS plan',
    parse: (body) => parseItineraries(body).map((itinerary) => createTransitPath(itinerary, [], 'Old Mill')),
    resultSchema: pathsSchema,
    sample: {
      itineraries: [
        createMotisItinerary(
          createMotisLeg({ mode: 'WALK', distance: 200 }),
          createMotisLeg({ routeColor: 'e50076' }),
        ),
      ],
    },
  },
  {
    name: 'MOTIS geocoding',
    parse: parsePlaces,
    resultSchema: z.array(placeSchema),
    sample: [
      createMotisMatch({ category: 'cafe_16', street: 'Mill Road', areas: [{ name: 'Au', unique: true }] }),
    ],
  },
];

function listKeyPaths(value): string[][] {
  if (typeof value !== 'object' || value === null) return [[]];
  return [[], ...Object.keys(value).flatMap((key) => listKeyPaths(value[key]).map((keys) => [key, ...keys]))];
}

function replaceValue(value, [key, ...keys]: string[], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaceValue(value[key], keys, replacement) });
}

const replacementArbitrary = fc.oneof(fc.jsonValue(), fc.string(), fc.integer(), fc.constant(undefined));

describe.each(PARSERS)('the $name parser', ({ parse, resultSchema, sample }) => {
  function expectValueOrTypedError(body) {
    let result;
    try {
      result = parse(body);
    } catch (error) {
      return expect(error).toBeInstanceOf(AppError);
    }
    expect(resultSchema.safeParse(JSON.parse(JSON.stringify(result))).error).toBeUndefined();
  }

  test('accepts the unmodified sample', () => {
    expect(resultSchema.parse(parse(sample))).toHaveLength(1);
  });

  test('gives a valid value or a typed error for any JSON', () => {
    fc.assert(fc.property(fc.jsonValue(), expectValueOrTypedError), PROPERTY_OPTIONS);
  });

  test('gives a valid value or a typed error for a response with one corrupted field', () => {
    const corruptedSamples = fc
      .tuple(fc.constantFrom(...listKeyPaths(sample)), replacementArbitrary)
      .map(([keys, replacement]) => replaceValue(sample, keys, replacement));

    fc.assert(fc.property(corruptedSamples, expectValueOrTypedError), PROPERTY_OPTIONS);
  });
});
