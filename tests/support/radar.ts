import { randomInt } from 'node:crypto';

import type { Coordinate } from '@/domain/geo/coordinate';

/** Tests share one backend, so each scans at its own coordinate, out of range of the others. */
export function createRandomCoordinate(): Coordinate {
  return { lat: randomInt(-600, 600) / 10, lon: randomInt(-1800, 1800) / 10 };
}

export async function openRadar(app) {
  await app.pressControl(/^Chats/, 'tab');
  await app.pressControl('Radar');
}
