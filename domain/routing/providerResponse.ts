import type { z } from 'zod';

import { AppError } from '@/domain/errors';
import type { Coordinate } from '@/domain/geo/coordinate';
import { decodePolyline } from '@/domain/geo/polyline';

/** Validates a provider's response body, and throws `routing/UNAVAILABLE` if it has another shape. */
export function parseProviderResponse<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new AppError('routing/UNAVAILABLE', {}, { cause: result.error });
  return result.data;
}

/** Decodes a provider's line, and throws `routing/UNAVAILABLE` if a vertex is out of range. */
export function decodeProviderLine(polyline: string, precision?: number): Coordinate[] {
  const line = decodePolyline(polyline, precision);
  const isInRange = line.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 360);
  if (!isInRange) throw new AppError('routing/UNAVAILABLE');
  return line;
}
