import { type ReactElement, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ItemScreen } from '@/components/community/ItemScreen';
import { WORK_ACTION_BAR_HEIGHT, WorkActionBar } from '@/components/community/WorkActionBar';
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

export function WorkMapScreen({ route }: MainScreenProps<'WorkMap'>): ReactElement {
  return (
    <ItemScreen type="track" id={route.params.trackId} renderContent={(work) => <WorkMap work={work} />} />
  );
}

function WorkMap({ work }: { work: WorkItem }): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomOffset = useFloatingBottomOffset();
  const { data: places } = useWorkPlaces(work.id);
  const [isFitted, setIsFitted] = useState(true);
  const line = useMemo(() => decodePolyline(work.polyline), [work.polyline]);
  const coordinates = [...line, ...(places ?? [])];

  return (
    <>
      <MapView
        camera={isFitted ? { mode: 'fit', coordinates } : { mode: 'free' }}
        padding={{ top: top + MIN_TOUCH_TARGET, bottom: bottomOffset + WORK_ACTION_BAR_HEIGHT }}
        onUserGesture={() => setIsFitted(false)}
      >
        <TrackLayers line={line} places={places ?? NO_PLACES} hasRecordedLine={work.hasRecordedLine} />
      </MapView>
      <ScreenHeader />
      <MapControls
        top={top + MIN_TOUCH_TARGET + spacing.lg}
        isCentered={isFitted}
        onRecenter={() => setIsFitted(true)}
      />
      <WorkActionBar work={work} places={places} />
    </>
  );
}
