import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacePicker } from '@/components/routing/PlacePicker';
import { Button } from '@/components/ui/Button';
import type { Coordinate, NamedCoordinate } from '@/domain/geo/coordinate';
import { useEnsurePlaceCapacity } from '@/lib/hooks/tracks/useEnsurePlaceCapacity';

interface AddPlaceButtonProps {
  places: readonly Coordinate[];
  /** The track's layers, for the picker's map. */
  mapChildren: ReactNode;
  onAdd: (place: NamedCoordinate) => void;
}

export function AddPlaceButton({ places, mapChildren, onAdd }: AddPlaceButtonProps): ReactElement {
  const { t } = useTranslation('tracks');
  const ensurePlaceCapacity = useEnsurePlaceCapacity(places.length);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Button
        variant="tonal"
        icon="map-marker-plus-outline"
        label={t('places.add')}
        onPress={() => setIsPickerOpen(ensurePlaceCapacity())}
      />
      <PlacePicker
        isOpen={isPickerOpen}
        title={t('places.add')}
        confirmLabel={t('places.confirm')}
        initialCenter={places.at(-1)}
        mapChildren={mapChildren}
        onSelect={onAdd}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
