import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { Place } from '@/domain/routing/place';

interface RecentPlaces {
  places: Place[];
  addPlace: (place: Place) => void;
  /** Offers Undo. */
  clearPlaces: () => void;
}

export function useRecentPlaces(): RecentPlaces {
  const { t } = useTranslation(['routing', 'common']);
  const { recentPlaces } = useSessionServices();
  const { showToast, showError } = useToast();
  const places = useStore(recentPlaces.store);

  function offerUndo(): void {
    showToast(t('search.recentsCleared'), {
      label: t('common:actions.undo'),
      onPress: () => void recentPlaces.replacePlaces(places).catch(showError),
    });
  }

  return {
    places,
    addPlace: (place) => void recentPlaces.addPlace(place).catch(showError),
    clearPlaces: () => void recentPlaces.replacePlaces([]).then(offerUndo, showError),
  };
}
