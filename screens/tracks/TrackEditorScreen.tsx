import type { ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { MissingContent } from '@/components/tracks/MissingContent';
import { TrackEditorActions } from '@/components/tracks/TrackEditorActions';
import { TrackEditorHeader } from '@/components/tracks/TrackEditorHeader';
import { TrackEditorList } from '@/components/tracks/TrackEditorList';
import { Screen } from '@/components/ui/Screen';
import { useTrack } from '@/lib/hooks/tracks/useTrack';
import { useTrackPublication } from '@/lib/hooks/tracks/useTrackPublication';
import type { MainScreenProps } from '@/navigation/types';

export function TrackEditorScreen({ route }: MainScreenProps<'TrackEditor'>): ReactElement {
  const track = useTrack(route.params.trackId);
  const publication = useTrackPublication();
  const scrollOffset = useSharedValue(0);

  if (!track) return <MissingContent kind="track" />;
  return (
    <Screen>
      <TrackEditorHeader track={track} publication={publication} scrollOffset={scrollOffset} />
      <TrackEditorList track={track} scrollOffset={scrollOffset} />
      <TrackEditorActions track={track} publication={publication} />
    </Screen>
  );
}
