import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import {
  Dimensions,
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';

import { useMapProvider } from '@/contexts/MapProviderContext';
import type { Size } from '@/domain/geo/bounds';
import { useMapAppearance } from '@/lib/hooks/map/useMapAppearance';
import { useIsScreenVisible } from '@/lib/hooks/useIsScreenVisible';
import type { CameraMove, MapCanvasProps, MapPadding } from '@/lib/platform/map/mapProvider';

import type { Camera } from './camera';
import { MapCamera } from './MapCamera';
import { MapViewContext, useMapViewState } from './MapViewContext';

interface MapViewProps extends Pick<MapCanvasProps, 'onPress' | 'onLongPress' | 'onUserGesture'> {
  /** Compared by value. To return to the same position after a gesture, pass `free` in between. */
  camera?: Camera;
  /** The edges that controls and panels cover. The camera and the attribution exclude them. */
  padding?: Partial<MapPadding>;
  attributionSide?: 'left' | 'right';
  isInteractive?: boolean;
  /** By default the map fills its parent, behind its later siblings. */
  style?: StyleProp<ViewStyle>;
  /** Layers, such as RouteLine. Views go beside the map, not in it. */
  children?: ReactNode;
}

export function MapView({
  camera,
  padding: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  attributionSide = 'left',
  isInteractive = true,
  style = StyleSheet.absoluteFill,
  children,
  ...handlers
}: MapViewProps): ReactElement {
  const { Canvas } = useMapProvider();
  const appearance = useMapAppearance();
  const isMotionReduced = useReducedMotion();
  const isAnimated = useIsScreenVisible() && !isMotionReduced;
  // Most maps fill the window, so its size gives the first frame its camera.
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));
  const [cameraMoveStore] = useState(() => createStore<CameraMove | null>(() => null));
  const state = useMemo(
    () => ({ cameraMoveStore, isAnimated, layout: { ...size, padding: { top, right, bottom, left } } }),
    [cameraMoveStore, isAnimated, size, top, right, bottom, left],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View onLayout={handleLayout} style={[style, !isInteractive && styles.passive]}>
      <MapViewContext value={state}>
        <Canvas {...appearance} {...handlers} attribution={{ side: attributionSide, bottom }}>
          <ProviderCamera />
          {camera && <MapCamera camera={camera} />}
          {children}
        </Canvas>
      </MapViewContext>
    </View>
  );
}

function ProviderCamera(): ReactElement | null {
  const provider = useMapProvider();
  const move = useStore(useMapViewState().cameraMoveStore);
  return move && <provider.Camera move={move} />;
}

const styles = StyleSheet.create({
  passive: { pointerEvents: 'none' },
});
