import { namedCoordinateSchema } from '@/domain/geo/coordinate';
import type { Place, PlaceCategory } from '@/domain/routing/place';
import { parseProviderResponse } from '@/domain/routing/providerResponse';
import { z } from 'zod';

/** About 10 m, so that one stop listed by several feeds is one place. */
const PLACE_ID_DECIMAL_COUNT = 4;

/** MOTIS names a category after its OpenStreetMap Carto symbol, such as `restaurant_14`. */
const CATEGORY_PATTERNS: [RegExp, PlaceCategory][] = [
  [/cafe|coffee|ice_cream/, 'cafe'],
  [/restaurant|fast_food|bakery|biergarten|^(bar|pub)(_|$)/, 'food'],
  [/fuel|charging_station/, 'fuel'],
  [/parking/, 'parking'],
  [/hotel|motel|hostel|guest_house|chalet|camp|caravan/, 'lodging'],
  [/hospital|pharmacy|doctors|dentist/, 'health'],
  [/shop|market|convenience|store|clothes/, 'shop'],
  [/stadium|sport|fitness|golf|swimming/, 'sport'],
  [/park|garden|beach|peak|waterfall|viewpoint/, 'nature'],
  [/attraction|museum|gallery|castle|monument|memorial|theatre|casino|lighthouse|aquarium/, 'sight'],
];

const matchSchema = namedCoordinateSchema.extend({
  type: z.string(),
  category: z.string().default(''),
  street: z.string().optional(),
  houseNumber: z.string().optional(),
  country: z.string().optional(),
  areas: z
    .array(z.object({ name: z.string(), unique: z.boolean().optional(), default: z.boolean().optional() }))
    .default([]),
});
export type MotisMatch = z.infer<typeof matchSchema>;

/** A row without a usable name or coordinate becomes null instead of failing the response. */
const matchesSchema = z.array(matchSchema.nullable().catch(null));

function getCategory({ type, category }: MotisMatch): PlaceCategory {
  if (type === 'ADDRESS') return 'address';
  if (type === 'STOP') return 'stop';
  return CATEGORY_PATTERNS.find(([pattern]) => pattern.test(category))?.[1] ?? 'other';
}

function getSubtitle({ name, street, houseNumber, areas, country }: MotisMatch): string {
  const parts = new Set([
    [street, houseNumber].filter(Boolean).join(' '),
    areas.find((area) => area.unique)?.name,
    areas.find((area) => area.default)?.name,
    country,
  ]);
  return [...parts].filter((part) => part && part !== name).join(', ');
}

function parsePlace(match: MotisMatch): Place {
  const { name, lat, lon } = match;
  const id = `${name}@${lat.toFixed(PLACE_ID_DECIMAL_COUNT)},${lon.toFixed(PLACE_ID_DECIMAL_COUNT)}`;
  return { id, name, lat, lon, subtitle: getSubtitle(match), category: getCategory(match) };
}

/** Reduces a geocoding or reverse geocoding response to its distinct places, best first. */
export function parsePlaces(body: unknown): Place[] {
  return parseProviderResponse(matchesSchema, body)
    .filter((match) => match !== null)
    .map(parsePlace)
    .filter((place, index, places) => places.findIndex(({ id }) => id === place.id) === index);
}
