import { type ReactElement, useMemo } from 'react';

import { type PlaceMarker, PlaceMarkers } from '@/components/map/PlaceMarkers';
import { TrackLine } from '@/components/map/TrackLine';
import type { Coordinate } from '@/domain/geo/coordinate';

interface TrackLayersProps {
  /** Both arrays must be memoized. */
  line: readonly Coordinate[];
  places: readonly (Coordinate & { id: string })[];
  hasRecordedLine: boolean;
}

/** A track's line and numbered places, as children of a MapView. */
export function TrackLayers({ line, places, hasRecordedLine }: TrackLayersProps): ReactElement {
  const markers = useMemo(
    () =>
      places.map((place, index): PlaceMarker => ({
        id: place.id,
        coordinate: place,
        kind: 'numbered',
        number: index + 1,
      })),
    [places],
  );
  return (
    <>
      <TrackLine line={line} isDashed={!hasRecordedLine} />
      <PlaceMarkers places={markers} />
    </>
  );
}
