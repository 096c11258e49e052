import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { TrackEditorActions } from '@/components/tracks/TrackEditorActions';
import { TrackEditorHeader } from '@/components/tracks/TrackEditorHeader';
import { TrackEditorList } from '@/components/tracks/TrackEditorList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTrack } from '@/lib/hooks/tracks/useTrack';
import { useTrackPublication } from '@/lib/hooks/tracks/useTrackPublication';
import type { MainScreenProps } from '@/navigation/types';

export function TrackEditorScreen({ navigation, route }: MainScreenProps<'TrackEditor'>): ReactElement {
  const { t } = useTranslation('tracks');
  const track = useTrack(route.params.trackId);
  const publication = useTrackPublication();
  const scrollOffset = useSharedValue(0);

  if (!track) {
    return (
      <Screen>
        <ScreenHeader />
        <EmptyState
          icon="map-marker-off-outline"
          title={t('editor.missingTitle')}
          message={t('editor.missingMessage')}
        >
          <Button label={t('editor.backToTracks')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <TrackEditorHeader track={track} publication={publication} scrollOffset={scrollOffset} />
      <TrackEditorList track={track} scrollOffset={scrollOffset} />
      <TrackEditorActions track={track} publication={publication} />
    </Screen>
  );
}
