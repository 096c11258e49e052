import { z } from 'zod';

import { namedCoordinateSchema } from '@/domain/geo/coordinate';

const placeCategorySchema = z.enum([
  'address',
  'stop',
  'food',
  'cafe',
  'fuel',
  'parking',
  'lodging',
  'shop',
  'health',
  'sport',
  'nature',
  'sight',
  'other',
]);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

export const placeSchema = namedCoordinateSchema.extend({
  /** Derived from the name and the coordinate. Not usable as a document id. */
  id: z.string(),
  /** The street, district and town; can be empty. */
  subtitle: z.string(),
  category: placeCategorySchema,
});
export type Place = z.infer<typeof placeSchema>;
