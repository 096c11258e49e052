import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Attachment } from '@/domain/media/media';

import { MediaImage } from './MediaImage';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const DRAG_ACTIVATION_DISTANCE = 12;
export const DISMISS_DISTANCE = 120;

interface ZoomableImageProps {
  image: Attachment;
  label: string;
  isZoomed: boolean;
  /** The vertical distance of a drag that may dismiss the viewer. */
  dismissOffset: SharedValue<number>;
  onZoomChange: (isZoomed: boolean) => void;
  onDismiss: () => void;
}

export function ZoomableImage({
  image,
  label,
  isZoomed,
  dismissOffset,
  onZoomChange,
  onDismiss,
}: ZoomableImageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x: number, y: number): { x: number; y: number } {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    return {
      x: clamp(x, -width * overflowRatio, width * overflowRatio),
      y: clamp(y, -height * overflowRatio, height * overflowRatio),
    };
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const scaleDelta = DOUBLE_TAP_SCALE - 1;
      if (!isZoomed) offset.set({ x: (width / 2 - x) * scaleDelta, y: (height / 2 - y) * scaleDelta });
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) =>
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY)),
    );

  // It fails on a horizontal drag, which leaves that to the pager.
  const dismissDrag = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .failOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onChange(({ translationY }) => dismissOffset.set(translationY))
    .onEnd(({ translationY }) => {
      if (Math.abs(translationY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else dismissOffset.set(withTiming(0));
    });

  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return {
      transform: [{ translateX: x }, { translateY: y + dismissOffset.get() }, { scale: scale.get() }],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, pan, dismissDrag)}>
      <View collapsable={false} style={[styles.page, { width, height }]}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          <MediaImage source={image} label={label} fit="contain" style={StyleSheet.absoluteFill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
});
