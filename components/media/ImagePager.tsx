import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Attachment } from '@/domain/media/media';

interface ImagePagerProps {
  images: readonly Attachment[];
  pageWidth: number;
  initialIndex?: number;
  isScrollEnabled?: boolean;
  renderPage: (image: Attachment, index: number) => ReactElement;
  onIndexChange: (index: number) => void;
}

/** A horizontal list that snaps to one image, and mounts only that image and its neighbours. */
export function ImagePager({
  images,
  pageWidth,
  initialIndex,
  isScrollEnabled = true,
  renderPage,
  onIndexChange,
}: ImagePagerProps): ReactElement {
  return (
    <FlatList
      horizontal
      pagingEnabled
      data={images}
      scrollEnabled={isScrollEnabled && images.length > 1}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      initialNumToRender={2}
      windowSize={3}
      getItemLayout={(_images, index) => ({ index, length: pageWidth, offset: index * pageWidth })}
      renderItem={({ item, index }) => renderPage(item, index)}
      onScroll={({ nativeEvent }) => {
        const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
        if (index >= 0 && index < images.length) onIndexChange(index);
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
