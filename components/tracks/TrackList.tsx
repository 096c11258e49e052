import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { type ReactElement, useRef } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';

import { SectionCaption } from '@/components/ui/SectionCaption';
import { spacing } from '@/constants/theme';
import { useTabBarClearance } from '@/contexts/TabBarContext';
import { MINUTE_MS } from '@/domain/time';
import type { Track } from '@/domain/tracks/track';
import { useNowMs } from '@/lib/hooks/useNowMs';

import { TrackCard } from './TrackCard';

interface TrackListProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  /** Newest first. */
  tracks: readonly Track[];
}

export function TrackList({ tracks, ...scrollProps }: TrackListProps): ReactElement {
  const paddingBottom = useTabBarClearance();
  const nowMs = useNowMs(MINUTE_MS);
  const listRef = useRef<FlashListRef<Track>>(null);
  useScrollToTop(listRef);

  function renderTrack({ item: track, index }: { item: Track; index: number }): ReactElement {
    const newerTrack = tracks[index - 1];
    const startsMonth = !newerTrack || !isSameMonth(newerTrack.createdAt, track.createdAt);
    const month = format(track.createdAt, isSameYear(track.createdAt, nowMs) ? 'MMMM' : 'MMMM yyyy');
    return (
      <View style={styles.item}>
        {startsMonth && <SectionCaption>{month}</SectionCaption>}
        <TrackCard track={track} isFeatured={index === 0} nowMs={nowMs} />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={tracks}
      renderItem={renderTrack}
      keyExtractor={(track) => track.id}
      getItemType={(_track, index) => (index === 0 ? 'featured' : 'row')}
      // A new track is inserted at the top, where it should come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop: spacing.xs, paddingBottom }}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
