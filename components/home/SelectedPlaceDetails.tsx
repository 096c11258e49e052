import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareToChatSheet } from '@/components/chats/ShareToChatSheet';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { Coordinate, NamedCoordinate } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useUserLocation } from '@/lib/hooks/location/useUserLocation';
import { formatDistance } from '@/lib/i18n/measurements';

import { HomeCardActions } from './HomeCardActions';

interface SelectedPlaceDetailsProps {
  coordinate: Coordinate;
  /** Null during reverse geocoding, which does not disable the buttons. */
  name: string | null;
  onRoute: (destination: NamedCoordinate) => void;
  onClose: () => void;
}

export function SelectedPlaceDetails({
  coordinate,
  name,
  onRoute,
  onClose,
}: SelectedPlaceDetailsProps): ReactElement {
  const { t } = useTranslation(['map', 'routing', 'common']);
  const fix = useUserLocation();
  const units = useSetting('units');
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const place = { lat: coordinate.lat, lon: coordinate.lon, name: name ?? t('routing:droppedPin') };

  return (
    <>
      <ListRow
        leading={<Icon name="map-marker" size={28} color="error" />}
        title={name ?? t('place.naming')}
        subtitle={
          fix
            ? t('place.distance', { distance: formatDistance(getDistanceM(fix, coordinate), units) })
            : undefined
        }
        trailing={
          <IconButton
            variant="plain"
            icon="close"
            size={36}
            label={t('common:actions.close')}
            onPress={onClose}
          />
        }
      />
      <HomeCardActions
        secondary={{
          icon: 'share-outline',
          label: t('place.send'),
          onPress: () => setIsShareSheetOpen(true),
        }}
        primary={{ icon: 'directions', label: t('place.route'), onPress: () => onRoute(place) }}
      />
      <ShareToChatSheet
        content={isShareSheetOpen ? { kind: 'location', body: { place, isGuide: false } } : null}
        onClose={() => setIsShareSheetOpen(false)}
      />
    </>
  );
}
