import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { Coordinate, NamedCoordinate } from '@/domain/geo/coordinate';
import type { TrackPlace } from '@/domain/tracks/track';
import { createPlace, insertPlace, removePlace } from '@/domain/tracks/trackEdits';
import { useNameCoordinate } from '@/lib/hooks/routing/useNameCoordinate';

import { useEnsurePlaceCapacity } from './useEnsurePlaceCapacity';

interface NewTrackPlaces {
  places: TrackPlace[];
  addPlace: (place: NamedCoordinate) => void;
  /** Adds a place immediately, and renames it when reverse geocoding completes. */
  addCoordinate: (coordinate: Coordinate) => void;
  deletePlace: (place: TrackPlace, index: number) => void;
}

/** The places of a manual track that has not been saved yet. */
export function useNewTrackPlaces(): NewTrackPlaces {
  const { t } = useTranslation(['tracks', 'common', 'routing']);
  const { createId } = useAppServices();
  const { showToast } = useToast();
  const nameCoordinate = useNameCoordinate();
  const [places, setPlaces] = useState<TrackPlace[]>([]);
  const ensurePlaceCapacity = useEnsurePlaceCapacity(places.length);

  function addPlace(place: NamedCoordinate, id = createId()): void {
    setPlaces((current) => [...current, createPlace(id, place)]);
  }

  async function addCoordinate(coordinate: Coordinate): Promise<void> {
    if (!ensurePlaceCapacity()) return;
    const id = createId();
    addPlace({ ...coordinate, name: t('routing:droppedPin') }, id);
    const { name } = await nameCoordinate(coordinate);
    setPlaces((current) => current.map((place) => (place.id === id ? { ...place, name } : place)));
  }

  function deletePlace(place: TrackPlace, index: number): void {
    setPlaces((current) => removePlace(current, place.id));
    showToast(t('places.removed', { name: place.name }), {
      label: t('common:actions.undo'),
      onPress: () => setPlaces((current) => insertPlace(current, place, index)),
    });
  }

  return { places, addPlace, addCoordinate: (coordinate) => void addCoordinate(coordinate), deletePlace };
}
