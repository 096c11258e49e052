import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { TrackPlace } from '@/domain/tracks/track';

import { PlaceNumber } from './PlaceNumber';

/** The half row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 3.5;

interface NewPlaceListProps {
  places: readonly TrackPlace[];
  onRemove: (place: TrackPlace, index: number) => void;
}

/** The places of a new track, scrolled to the one that was added last. */
export function NewPlaceList({ places, onRemove }: NewPlaceListProps): ReactElement {
  const { t } = useTranslation('tracks');
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const contentHeightRef = useRef(0);

  function handleContentSizeChange(_width: number, height: number): void {
    if (height > contentHeightRef.current) scrollRef.current?.scrollToEnd();
    contentHeightRef.current = height;
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={handleContentSizeChange}
      style={[styles.list, { backgroundColor: colors.surfaceVariant }]}
    >
      {places.map((place, index) => (
        <View key={place.id} style={styles.row}>
          <PlaceNumber number={index + 1} />
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {place.name}
          </Text>
          <IconButton
            variant="plain"
            icon="close"
            label={t('places.removeNamed', { name: place.name })}
            onPress={() => onRemove(place, index)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: MIN_TOUCH_TARGET * VISIBLE_ROW_COUNT, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.md },
  name: { flex: 1 },
});
