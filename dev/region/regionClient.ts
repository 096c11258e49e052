import { z } from 'zod';

import { getDevServerUrl } from '@/dev/backend/addresses';
import { coordinateSchema, namedCoordinateSchema } from '@/domain/geo/coordinate';

const regionInfoSchema = z.object({
  name: z.string(),
  center: coordinateSchema,
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  /** Where simulated phones begin: on the road beside a stadium or a central place. */
  start: namedCoordinateSchema,
  /** Named points of interest, in alphabetical order. */
  places: z.array(namedCoordinateSchema),
});
export type RegionInfo = z.infer<typeof regionInfoSchema>;

export async function fetchRegionInfo(): Promise<RegionInfo> {
  const response = await fetch(getDevServerUrl('/region/info'));
  return regionInfoSchema.parse(await response.json());
}
