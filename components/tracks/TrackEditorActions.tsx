import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { decodePolyline } from '@/domain/geo/polyline';
import { hasRecordedLine, hasUnpublishedChanges, type Track } from '@/domain/tracks/track';
import { useTrackEditor } from '@/lib/hooks/tracks/useTrackEditor';
import type { TrackPublication } from '@/lib/hooks/tracks/useTrackPublication';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { AddPlaceButton } from './AddPlaceButton';
import { TrackLayers } from './TrackLayers';

interface TrackEditorActionsProps {
  track: Track;
  publication: TrackPublication;
}

export function TrackEditorActions({ track, publication }: TrackEditorActionsProps): ReactElement {
  const { t } = useTranslation('tracks');
  const navigation = useMainNavigation();
  const { addPlace } = useTrackEditor(track.id);
  const line = useMemo(() => decodePolyline(track.polyline), [track.polyline]);
  const canPublish = track.status === 'draft' || hasUnpublishedChanges(track);

  return (
    <ActionBar>
      <ButtonRow>
        <AddPlaceButton
          places={track.places}
          mapChildren={
            <TrackLayers line={line} places={track.places} hasRecordedLine={hasRecordedLine(track)} />
          }
          onAdd={addPlace}
        />
        {canPublish && (
          <Button
            label={t(track.status === 'draft' ? 'publication.publish' : 'publication.update')}
            isBusy={publication.isBusy}
            onPress={() => void publication.publishTrack(track)}
          />
        )}
        {!canPublish && track.status === 'published' && (
          <Button
            label={t('publication.view')}
            isBusy={publication.isBusy}
            onPress={() => navigation.navigate('Work', { trackId: track.id })}
          />
        )}
      </ButtonRow>
    </ActionBar>
  );
}
