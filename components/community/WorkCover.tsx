import { type ReactElement, useMemo } from 'react';

import { MapThumbnail } from '@/components/map/MapThumbnail';
import { MediaImage } from '@/components/media/MediaImage';
import { decodePolyline } from '@/domain/geo/polyline';
import type { Work } from '@/domain/tracks/work';

interface WorkCoverProps {
  work: Work;
  width: number;
  height: number;
  /** The height that a header covers. A map fits its line below it. */
  topInset?: number;
}

/** The cover photo of a work, or its map if it has none. */
export function WorkCover({ work, width, height, topInset }: WorkCoverProps): ReactElement {
  const line = useMemo(() => decodePolyline(work.polyline), [work.polyline]);
  return work.coverUrl === null ? (
    <MapThumbnail line={line} width={width} height={height} topInset={topInset} />
  ) : (
    <MediaImage source={work.coverUrl} style={{ width, height }} />
  );
}
