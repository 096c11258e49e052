import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceNumber } from '@/components/tracks/PlaceNumber';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import type { WorkPlace } from '@/domain/tracks/work';

interface WorkPlacesButtonProps {
  title: string;
  places: readonly WorkPlace[];
  onSelect: (place: WorkPlace) => void;
}

/** A map control that opens the list of a work's numbered places. */
export function WorkPlacesButton({ title, places, onSelect }: WorkPlacesButtonProps): ReactElement {
  const { t } = useTranslation('community');
  const [isOpen, setIsOpen] = useState(false);

  function selectPlace(place: WorkPlace): void {
    setIsOpen(false);
    onSelect(place);
  }

  return (
    <>
      <IconButton icon="format-list-numbered" label={t('work.places')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('work.places')} subtitle={title} onClose={() => setIsOpen(false)}>
        <ListSection color="surfaceVariant">
          {places.map((place, index) => (
            <ListRow
              key={place.id}
              title={place.name}
              leading={<PlaceNumber number={index + 1} />}
              onPress={() => selectPlace(place)}
            />
          ))}
        </ListSection>
      </Sheet>
    </>
  );
}
