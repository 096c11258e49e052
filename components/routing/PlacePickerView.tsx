import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapPanel } from '@/components/map/MapPanel';
import { Button } from '@/components/ui/Button';
import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import type { Coordinate, NamedCoordinate } from '@/domain/geo/coordinate';
import { usePickedPlace } from '@/lib/hooks/routing/usePickedPlace';
import { useAndroidBackHandler } from '@/lib/hooks/useAndroidBackHandler';

import { PlaceBar } from './PlaceBar';
import { PlacePickerMap } from './PlacePickerMap';
import { PlaceSearchView } from './PlaceSearchView';

export interface PlacePickerViewProps {
  title: string;
  confirmLabel: string;
  /** Followed by `onClose`. */
  onSelect: (place: NamedCoordinate) => void;
  onClose: () => void;
  /** Map layers that give context, such as the places chosen so far. */
  mapChildren?: ReactNode;
  /** The default is the user's location. */
  initialCenter?: Coordinate | null;
}

export function PlacePickerView({
  title,
  confirmLabel,
  onSelect,
  onClose,
  mapChildren,
  initialCenter = null,
}: PlacePickerViewProps): ReactElement {
  const { t } = useTranslation(['routing', 'common']);
  const { top } = useSafeAreaInsets();
  const { pin, place, pickPlace, pickCoordinate } = usePickedPlace();
  const [center, setCenter] = useState(initialCenter);
  const [isSearching, setIsSearching] = useState(false);
  const [panelHeight, setPanelHeight] = useState(0);

  // `initialCenter` can be a friend's position that loads after the picker has opened.
  if (center === null && pin === null && initialCenter !== null) setCenter(initialCenter);

  useAndroidBackHandler(isSearching ? () => setIsSearching(false) : onClose);

  function showSearchResult(result: NamedCoordinate): void {
    pickPlace(result);
    setCenter({ lat: result.lat, lon: result.lon });
    setIsSearching(false);
  }

  function confirmPlace(): void {
    if (!place) return;
    onSelect(place);
    onClose();
  }

  return (
    <Screen>
      <View aria-hidden={isSearching} style={StyleSheet.absoluteFill}>
        <PlacePickerMap
          center={center}
          pin={pin}
          padding={{ top: top + MIN_TOUCH_TARGET, bottom: panelHeight }}
          onLongPress={pickCoordinate}
        >
          {mapChildren}
        </PlacePickerMap>
        <HeaderBar>
          <IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />
          <PlaceBar label={t('search.label')} onPress={() => setIsSearching(true)} />
        </HeaderBar>
        <MapPanel onHeightChange={setPanelHeight} style={styles.panel}>
          <CompactTextScope>
            <Text role="heading" variant="sheetTitle" numberOfLines={2}>
              {title}
            </Text>
            <ListSection color="surfaceVariant">
              {pin ? (
                <ListRow icon="map-marker" title={place?.name ?? t('picker.naming')} />
              ) : (
                <ListRow icon="gesture-tap-hold" title={t('picker.hint')} />
              )}
            </ListSection>
            <Button label={confirmLabel} isDisabled={place === null} onPress={confirmPlace} />
          </CompactTextScope>
        </MapPanel>
      </View>
      {isSearching && (
        <View style={StyleSheet.absoluteFill}>
          <PlaceSearchView onSelect={showSearchResult} onClose={() => setIsSearching(false)} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
