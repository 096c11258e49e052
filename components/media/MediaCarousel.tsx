import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressTarget } from '@/components/ui/PressTarget';
import { radius } from '@/constants/theme';
import type { Attachment } from '@/domain/media/media';

import { ImagePager } from './ImagePager';
import { MediaBadge } from './MediaBadge';
import { MediaImage } from './MediaImage';
import { MediaViewer } from './MediaViewer';

const ASPECT_RATIO = 16 / 10;

export function MediaCarousel({ images }: { images: readonly Attachment[] }): ReactElement {
  const { t } = useTranslation('media');
  const [width, setWidth] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ImagePager
        images={images}
        pageWidth={width}
        onIndexChange={setCurrentIndex}
        renderPage={(image, index) => (
          <PressTarget
            label={t('photo', { position: index + 1, count: images.length })}
            feedback="card"
            onPress={() => setViewerIndex(index)}
          >
            <MediaImage source={image} style={{ width, height: width / ASPECT_RATIO }} />
          </PressTarget>
        )}
      />
      {images.length > 1 && (
        <MediaBadge text={t('counter', { position: currentIndex + 1, count: images.length })} />
      )}
      <MediaViewer images={images} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: ASPECT_RATIO, borderRadius: radius.field, overflow: 'hidden' },
});
