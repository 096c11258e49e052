import { type ReactElement, useId, useMemo } from 'react';

import { useMapProvider } from '@/contexts/MapProviderContext';
import type { MapFeature, MapSourceProps as ProviderSourceProps } from '@/lib/platform/map/mapProvider';

interface MapSourceProps extends Omit<ProviderSourceProps, 'id' | 'data'> {
  /** The prefix of the source's id. */
  name: string;
  /** Must be memoized: a new array is sent to the map. */
  features: MapFeature[];
}

/** One GeoJSON source and the layers that draw it. */
export function MapSource({ name, features, ...props }: MapSourceProps): ReactElement {
  const { Source } = useMapProvider();
  const id = `${name}-${props.level}-${useId()}`;
  const data = useMemo(() => ({ type: 'FeatureCollection' as const, features }), [features]);
  // The key re-creates the source when its level changes, because layers are positioned only when added.
  return <Source key={id} id={id} data={data} {...props} />;
}
