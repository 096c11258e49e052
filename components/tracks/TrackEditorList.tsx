import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useAnimatedScrollHandler } from 'react-native-reanimated';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { getElementAt } from '@/domain/array';
import { getPublicView } from '@/domain/tracks/publicView';
import type { Track } from '@/domain/tracks/track';
import { movePlace } from '@/domain/tracks/trackEdits';
import { useTrackEditor } from '@/lib/hooks/tracks/useTrackEditor';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { IntroductionCard } from './IntroductionCard';
import { PlaceCard } from './PlaceCard';
import { PLACE_NUMBER_SIZE } from './PlaceNumber';
import { TrackOptions } from './TrackOptions';
import { TrackOverview } from './TrackOverview';

interface TrackEditorListProps {
  track: Track;
  scrollOffset: SharedValue<number>;
}

/** The scrolling body of the editor. */
export function TrackEditorList({ track, scrollOffset }: TrackEditorListProps): ReactElement {
  const { t } = useTranslation('tracks');
  const navigation = useMainNavigation();
  const editor = useTrackEditor(track.id);
  const publicView = useMemo(() => getPublicView(track), [track]);
  /** The id of a place, or of the track for its introduction. */
  const [expandedId, setExpandedId] = useState<string | null>(null);
  // The list needs the new order in the render that follows a drop, before the file is written.
  const [pendingMove, setPendingMove] = useState<{ placeId: string; index: number } | null>(null);
  const places = pendingMove ? movePlace(track.places, pendingMove.placeId, pendingMove.index) : track.places;
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  // Excludes the left edge of the screen, where the back gesture starts.
  const panGesture = useMemo(() => Gesture.Pan().hitSlop({ left: -spacing.xl }), []);

  function toggleCard(id: string): void {
    setExpandedId(id === expandedId ? null : id);
  }

  async function reorderPlace({ from, to }: ReorderableListReorderEvent): Promise<void> {
    const placeId = getElementAt(places, from).id;
    setPendingMove({ placeId, index: to });
    await editor.reorderPlace(placeId, to);
    setPendingMove(null);
  }

  return (
    <ReorderableList
      data={places}
      keyExtractor={(place) => place.id}
      panGesture={panGesture}
      onScroll={handleScroll}
      onReorder={(event) => void reorderPlace(event)}
      ListHeaderComponent={
        <>
          <TrackOverview track={track} publicLine={publicView.line} scrollOffset={scrollOffset} />
          <View style={styles.item}>
            <IntroductionCard
              title={t('fields.intro')}
              label={t('fields.intro')}
              text={track.intro}
              media={track.media}
              isExpanded={expandedId === track.id}
              leading={<Icon name="image-text" size={PLACE_NUMBER_SIZE} color="primaryForeground" />}
              onToggle={() => toggleCard(track.id)}
              onAddMedia={(media) => editor.addMedia(null, media)}
              onRemoveMedia={editor.removeMedia}
              editAction={{
                label: t('editor.editDetails'),
                onPress: () => navigation.navigate('TrackTexts', { trackId: track.id }),
              }}
            />
          </View>
        </>
      }
      renderItem={({ item: place, index }) => (
        <View style={styles.item}>
          <PlaceCard
            trackId={track.id}
            place={place}
            index={index}
            placeCount={places.length}
            isHiddenFromOthers={!publicView.places.includes(place)}
            isExpanded={expandedId === place.id}
            onToggle={() => toggleCard(place.id)}
          />
        </View>
      )}
      ListFooterComponent={<TrackOptions track={track} />}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
