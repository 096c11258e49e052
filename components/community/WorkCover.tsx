import type { ReactElement } from 'react';

import { MediaImage } from '@/components/media/MediaImage';
import { TrackThumbnail } from '@/components/tracks/TrackThumbnail';
import type { Work } from '@/domain/tracks/work';

interface WorkCoverProps {
  work: Work;
  width: number;
  height: number;
}

/** The cover photo of a work, or its map if it has none. */
export function WorkCover({ work, width, height }: WorkCoverProps): ReactElement {
  return work.coverUrl === null ? (
    <TrackThumbnail polyline={work.polyline} width={width} height={height} borderRadius={0} />
  ) : (
    <MediaImage source={work.coverUrl} style={{ width, height }} />
  );
}
