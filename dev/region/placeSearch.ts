import type { Coordinate } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';
import { normalizeSearchText } from '@/domain/text';

import { type RegionPlace, sortByDistance } from './regionPlaces';

const TYPE_ORDER: RegionPlace['type'][] = ['PLACE', 'ADDRESS', 'STOP'];

function splitIntoWords(text: string): string[] {
  return normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** A street consists of many ways, and a stop has a platform on each side. */
function deduplicateByName(places: RegionPlace[]): RegionPlace[] {
  const seenKeys = new Set<string>();
  return places.filter(({ type, category, name }) => {
    const key = [type, category, name].join();
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  });
}

/** Returns the places in which each word of `text` starts a word: exact names first, then by type and distance. */
export function findPlacesByText(
  places: RegionPlace[],
  text: string,
  near: Coordinate | null,
): RegionPlace[] {
  const queryWords = splitIntoWords(text);
  if (queryWords.length === 0) return [];

  function getRank({ name, type }: RegionPlace): number {
    const isExactName = splitIntoWords(name).join() === queryWords.join();
    return TYPE_ORDER.indexOf(type) + (isExactName ? 0 : TYPE_ORDER.length);
  }

  const matches = places.filter(({ name }) => {
    const nameWords = splitIntoWords(name);
    return queryWords.every((queryWord) => nameWords.some((word) => word.startsWith(queryWord)));
  });
  const nearestMatches = near ? sortByDistance(matches, near) : matches;
  return deduplicateByName(nearestMatches.toSorted((first, second) => getRank(first) - getRank(second)));
}

/** Returns the places by distance from `origin`, each at its nearest vertex. */
export function findPlacesByDistance(places: RegionPlace[], origin: Coordinate): RegionPlace[] {
  const nearestPoints = places.map((place) => ({
    ...place,
    ...place.vertices.reduce((nearest, vertex) =>
      getDistanceM(vertex, origin) < getDistanceM(nearest, origin) ? vertex : nearest,
    ),
  }));
  return deduplicateByName(sortByDistance(nearestPoints, origin));
}
