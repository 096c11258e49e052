import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import type { IconName } from '@/constants/icons';
import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Place, PlaceCategory } from '@/domain/routing/place';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useUserLocation } from '@/lib/hooks/location/useUserLocation';
import { formatDistance } from '@/lib/i18n/measurements';

const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  address: 'road-variant',
  stop: 'bus',
  food: 'silverware-fork-knife',
  cafe: 'coffee-outline',
  fuel: 'gas-station-outline',
  parking: 'parking',
  lodging: 'bed-outline',
  shop: 'shopping-outline',
  health: 'hospital-box-outline',
  sport: 'stadium-outline',
  nature: 'pine-tree-variant-outline',
  sight: 'camera-outline',
  other: 'map-marker-outline',
};

interface PlaceListProps {
  places: readonly Place[];
  caption?: string;
  onSelect: (place: Place) => void;
}

/** A dozen places at most, each with its distance from the user if the location is known. */
export function PlaceList({ places, caption, onSelect }: PlaceListProps): ReactElement {
  const { colors } = useTheme();
  const units = useSetting('units');
  const userLocation = useUserLocation();

  return (
    <ListSection caption={caption}>
      {places.map((place) => (
        <ListRow
          key={place.id}
          title={place.name}
          subtitle={place.subtitle}
          subtitleLineCount={2}
          value={userLocation ? formatDistance(getDistanceM(userLocation, place), units) : undefined}
          leading={
            <View style={[styles.icon, { backgroundColor: colors.primaryContainer }]}>
              <Icon name={CATEGORY_ICONS[place.category]} size={20} color="primaryForeground" />
            </View>
          }
          onPress={() => onSelect(place)}
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  icon: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
