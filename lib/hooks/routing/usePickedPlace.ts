import { useState } from 'react';

import type { Coordinate, NamedCoordinate } from '@/domain/geo/coordinate';

import { useNameCoordinate } from './useNameCoordinate';

interface PickedPlace {
  pin: Coordinate | null;
  /** Null while `pin` is being named. */
  place: NamedCoordinate | null;
}

interface PickedPlaceControls extends PickedPlace {
  pickPlace: (place: NamedCoordinate) => void;
  pickCoordinate: (coordinate: Coordinate) => void;
}

export function usePickedPlace(): PickedPlaceControls {
  const nameCoordinate = useNameCoordinate();
  const [picked, setPicked] = useState<PickedPlace>({ pin: null, place: null });

  async function pickCoordinate(pin: Coordinate): Promise<void> {
    setPicked({ pin, place: null });
    const place = await nameCoordinate(pin);
    setPicked((current) => (current.pin === pin ? { pin, place } : current));
  }

  return {
    ...picked,
    pickPlace: ({ lat, lon, name }) => setPicked({ pin: { lat, lon }, place: { lat, lon, name } }),
    pickCoordinate: (coordinate) => void pickCoordinate(coordinate),
  };
}
