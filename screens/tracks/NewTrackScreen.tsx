import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Camera } from '@/components/map/camera';
import { MapPanel } from '@/components/map/MapPanel';
import { MapView } from '@/components/map/MapView';
import { AddPlaceButton } from '@/components/tracks/AddPlaceButton';
import { NameTrackSheet } from '@/components/tracks/NameTrackSheet';
import { NewPlaceList } from '@/components/tracks/NewPlaceList';
import { TrackLayers } from '@/components/tracks/TrackLayers';
import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import { getLineLengthM } from '@/domain/geo/spherical';
import { MIN_PLACE_COUNT } from '@/domain/tracks/limits';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useCreateTrack } from '@/lib/hooks/tracks/useCreateTrack';
import { useInitialCenter } from '@/lib/hooks/tracks/useInitialCenter';
import { useNewTrackPlaces } from '@/lib/hooks/tracks/useNewTrackPlaces';
import { useConfirmDiscard } from '@/lib/hooks/useConfirmDiscard';
import { formatTrackSize } from '@/lib/i18n/trackTexts';
import type { MainScreenProps } from '@/navigation/types';

/** Limits the zoom on a single place, so that the next one can be chosen nearby. */
const MAX_FIT_ZOOM = 14;

export function NewTrackScreen({ navigation }: MainScreenProps<'NewTrack'>): ReactElement {
  const { t } = useTranslation(['tracks', 'common']);
  const { top } = useSafeAreaInsets();
  const units = useSetting('units');
  const initialCenter = useInitialCenter();
  const { places, addPlace, addCoordinate, deletePlace } = useNewTrackPlaces();
  const creation = useCreateTrack();
  const [panelHeight, setPanelHeight] = useState(0);
  const [isCameraFree, setIsCameraFree] = useState(false);
  const [isNaming, setIsNaming] = useState(false);
  const trackId = creation.data;

  useConfirmDiscard(places.length > 0 && trackId === undefined, {
    title: t('create.discardTitle'),
    message: t('create.discardMessage'),
    confirmLabel: t('discard'),
    cancelLabel: t('keepEditing'),
  });
  useEffect(() => {
    if (trackId !== undefined) navigation.replace('TrackEditor', { trackId });
  }, [navigation, trackId]);

  const coordinates = places.length === 0 && initialCenter ? [initialCenter] : places;
  const camera: Camera = isCameraFree
    ? { mode: 'free' }
    : { mode: 'fit', coordinates, maxZoom: MAX_FIT_ZOOM };
  const layers = <TrackLayers line={places} places={places} hasRecordedLine={false} />;

  return (
    <Screen>
      <MapView
        camera={camera}
        padding={{ top: top + MIN_TOUCH_TARGET, bottom: panelHeight }}
        onUserGesture={() => setIsCameraFree(true)}
        onLongPress={(coordinate) => {
          setIsCameraFree(true);
          addCoordinate(coordinate);
        }}
      >
        {layers}
      </MapView>
      <HeaderBar>
        <BackButton />
      </HeaderBar>
      <CompactTextScope>
        <MapPanel onHeightChange={setPanelHeight} style={styles.panel}>
          <View>
            <Text role="heading" variant="sheetTitle">
              {t('create.title')}
            </Text>
            <Text variant="secondary" color="onSurfaceVariant" isTabular>
              {places.length < MIN_PLACE_COUNT
                ? t('create.hint', { min: MIN_PLACE_COUNT })
                : formatTrackSize(getLineLengthM(places), places.length, units)}
            </Text>
          </View>
          {places.length > 0 && <NewPlaceList places={places} onRemove={deletePlace} />}
          <ButtonRow>
            <AddPlaceButton
              places={places}
              mapChildren={layers}
              onAdd={(place) => {
                setIsCameraFree(false);
                addPlace(place);
              }}
            />
            <Button
              label={t('common:actions.continue')}
              isDisabled={places.length < MIN_PLACE_COUNT}
              onPress={() => setIsNaming(true)}
            />
          </ButtonRow>
        </MapPanel>
      </CompactTextScope>
      <NameTrackSheet
        isOpen={isNaming}
        isSaving={creation.isPending}
        error={creation.error}
        onSubmit={(values) => creation.mutate({ ...values, places })}
        onClose={() => setIsNaming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
