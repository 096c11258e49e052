import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { StatusBar } from '@/components/ui/StatusBar';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Attachment } from '@/domain/media/media';
import { useAndroidBackHandler } from '@/lib/hooks/useAndroidBackHandler';
import { useOverlayLifecycle } from '@/lib/hooks/useOverlayLifecycle';

import { ImagePager } from './ImagePager';
import { MediaBadge } from './MediaBadge';
import { DISMISS_DISTANCE, ZoomableImage } from './ZoomableImage';

const BACKDROP_FADE_DISTANCE = 3 * DISMISS_DISTANCE;

interface MediaViewerProps {
  images: readonly Attachment[];
  /** Null while the viewer is closed. */
  initialIndex: number | null;
  onClose: () => void;
}

/** Full-screen photos, with paging, pinch or double tap to zoom, and drag to dismiss. */
export function MediaViewer({ images, initialIndex, onClose }: MediaViewerProps): ReactElement | null {
  const isOpen = initialIndex !== null;
  useOverlayLifecycle(isOpen, onClose);

  if (!isOpen) return null;
  return (
    <Overlay>
      <ViewerContent images={images} initialIndex={initialIndex} onClose={onClose} />
    </Overlay>
  );
}

function ViewerContent({
  images,
  initialIndex,
  onClose,
}: MediaViewerProps & { initialIndex: number }): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const dismissOffset = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(dismissOffset.get()) / BACKDROP_FADE_DISTANCE),
  }));

  useAndroidBackHandler(onClose);

  return (
    <View role="dialog" aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.mediaBackground }, fadeStyle]}
      />
      <ImagePager
        images={images}
        pageWidth={width}
        initialIndex={initialIndex}
        isScrollEnabled={!isZoomed}
        onIndexChange={setCurrentIndex}
        renderPage={(image, index) => (
          <ZoomableImage
            image={image}
            label={t('photo', { position: index + 1, count: images.length })}
            isZoomed={isZoomed}
            dismissOffset={dismissOffset}
            onZoomChange={setIsZoomed}
            onDismiss={onClose}
          />
        )}
      />
      <View style={[styles.closeButton, { top: top + spacing.sm }]}>
        <IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />
      </View>
      {images.length > 1 && (
        <MediaBadge
          text={t('counter', { position: currentIndex + 1, count: images.length })}
          style={{ top: top + spacing.lg, right: spacing.lg }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', left: spacing.lg },
});
