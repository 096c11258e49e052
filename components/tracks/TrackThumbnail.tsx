import { type ReactElement, useMemo } from 'react';

import { MapThumbnail } from '@/components/map/MapThumbnail';
import { radius } from '@/constants/theme';
import { decodePolyline } from '@/domain/geo/polyline';

interface TrackThumbnailProps {
  polyline: string;
  width: number;
  height?: number;
  borderRadius?: number;
}

export function TrackThumbnail({
  polyline,
  width,
  height = width,
  borderRadius = radius.field,
}: TrackThumbnailProps): ReactElement {
  const line = useMemo(() => decodePolyline(polyline), [polyline]);
  return <MapThumbnail line={line} width={width} height={height} style={{ borderRadius }} />;
}
