import { type ReactElement, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ItemScreen } from '@/components/community/ItemScreen';
import { WORK_ACTION_BAR_HEIGHT, WorkActionBar } from '@/components/community/WorkActionBar';
import { WorkPlacesButton } from '@/components/community/WorkPlacesButton';
import type { Camera } from '@/components/map/camera';
import { MapControls } from '@/components/map/MapControls';
import { MapView } from '@/components/map/MapView';
import { TrackLayers } from '@/components/tracks/TrackLayers';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import type { WorkItem } from '@/domain/community/feedItem';
import { decodePolyline } from '@/domain/geo/polyline';
import type { WorkPlace } from '@/domain/tracks/work';
import { useWorkPlaces } from '@/lib/hooks/tracks/useWork';
import { useFloatingBottomOffset } from '@/lib/hooks/useFloatingBottomOffset';
import type { MainScreenProps } from '@/navigation/types';

const NO_PLACES: WorkPlace[] = [];
const PLACE_ZOOM = 16;

export function WorkMapScreen({ route }: MainScreenProps<'WorkMap'>): ReactElement {
  return (
    <ItemScreen type="track" id={route.params.trackId} renderContent={(work) => <WorkMap work={work} />} />
  );
}

function WorkMap({ work }: { work: WorkItem }): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomOffset = useFloatingBottomOffset();
  const { data: places } = useWorkPlaces(work.id);
  // Null while the camera fits the whole track.
  const [camera, setCamera] = useState<Camera | null>(null);
  const line = useMemo(() => decodePolyline(work.polyline), [work.polyline]);
  const coordinates = [...line, ...(places ?? [])];

  return (
    <>
      <MapView
        camera={camera ?? { mode: 'fit', coordinates }}
        padding={{
          top: top + MIN_TOUCH_TARGET,
          right: spacing.xl,
          bottom: bottomOffset + WORK_ACTION_BAR_HEIGHT,
        }}
        onUserGesture={() => setCamera({ mode: 'free' })}
      >
        <TrackLayers line={line} places={places ?? NO_PLACES} hasRecordedLine={work.hasRecordedLine} />
      </MapView>
      <ScreenHeader />
      <MapControls top={top + spacing.sm} isCentered={camera === null} onRecenter={() => setCamera(null)}>
        {places && (
          <WorkPlacesButton
            title={work.title}
            places={places}
            onSelect={(place) => setCamera({ mode: 'center', coordinate: place, zoom: PLACE_ZOOM })}
          />
        )}
      </MapControls>
      <WorkActionBar work={work} places={places} />
    </>
  );
}
