import { z } from 'zod';

import { type Place, placeSchema } from '@/domain/routing/place';
import type { FileFormat } from '@/lib/storage/JsonFile';

export const recentPlacesFormat: FileFormat<Place[]> = {
  name: 'recentPlaces',
  version: 1,
  schema: z.array(placeSchema),
};
