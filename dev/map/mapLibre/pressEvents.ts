import type { MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import type { Coordinate } from '@/domain/geo/coordinate';
import type { Unsubscribe } from '@/lib/utils/store';

import type { MapLibreInstance } from './MapLibreContext';

const LONG_PRESS_DURATION_MS = 500;
const HIT_SLOP = 12;

interface PressListeners {
  onPress: (coordinate: Coordinate) => void;
  onLongPress: (coordinate: Coordinate) => void;
}

function getEventCoordinate({ lngLat }: MapMouseEvent | MapTouchEvent): Coordinate {
  return { lat: lngLat.lat, lon: lngLat.wrap().lng };
}

/** Gives a press to the topmost pressable source under it, or else to `onPress`, and detects long presses. */
export function subscribeToPresses(
  { map, pressHandlers }: MapLibreInstance,
  { onPress, onLongPress }: PressListeners,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;

  function cancelTimer(): void {
    clearTimeout(timer);
  }

  function startTimer(event: MapMouseEvent | MapTouchEvent): void {
    cancelTimer();
    wasLongPress = false;
    timer = setTimeout(() => {
      wasLongPress = true;
      onLongPress(getEventCoordinate(event));
    }, LONG_PRESS_DURATION_MS);
  }

  function handleClick(event: MapMouseEvent): void {
    if (wasLongPress) return;
    const { x, y } = event.point;
    const feature = map
      .queryRenderedFeatures([
        [x - HIT_SLOP, y - HIT_SLOP],
        [x + HIT_SLOP, y + HIT_SLOP],
      ])
      .find(({ source }) => pressHandlers.has(source));
    if (feature) pressHandlers.get(feature.source)?.(String(feature.properties.id));
    else onPress(getEventCoordinate(event));
  }

  const subscriptions = [
    map.on('mousedown', startTimer),
    map.on('touchstart', startTimer),
    map.on('click', handleClick),
    ...['mouseup', 'mouseout', 'touchend', 'dragstart', 'zoomstart', 'rotatestart'].map((type) =>
      map.on(type, (event: { originalEvent?: Event }) => event.originalEvent && cancelTimer()),
    ),
  ];
  return () => {
    cancelTimer();
    subscriptions.forEach((subscription) => subscription.unsubscribe());
  };
}
