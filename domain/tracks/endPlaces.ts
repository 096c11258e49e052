import { getElementAt } from '@/domain/array';
import type { Coordinate } from '@/domain/geo/coordinate';
import { i18n } from '@/locales';

interface EndPlace extends Coordinate {
  id: string;
  name: string;
  text: string;
  media: never[];
}

/** Returns places at both ends of a non-empty `line`, with generic names that disclose no location. */
export function createEndPlaces(line: readonly Coordinate[], idPrefix = ''): [EndPlace, EndPlace] {
  function createEndPlace(end: 'start' | 'finish', index: number): EndPlace {
    const { lat, lon } = getElementAt(line, index);
    return { id: `${idPrefix}${end}`, name: i18n.t(`tracks:places.${end}`), lat, lon, text: '', media: [] };
  }
  return [createEndPlace('start', 0), createEndPlace('finish', line.length - 1)];
}
