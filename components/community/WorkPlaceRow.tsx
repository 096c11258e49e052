import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaGallery } from '@/components/media/MediaGallery';
import { PlaceNumber } from '@/components/tracks/PlaceNumber';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/useFontScale';
import { spacing, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { WorkPlace } from '@/domain/tracks/work';

interface WorkPlaceRowProps {
  place: WorkPlace;
  index: number;
  isLast: boolean;
}

/** One place on a work's timeline. */
export function WorkPlaceRow({ place, index, isLast }: WorkPlaceRowProps): ReactElement {
  const { colors } = useTheme();
  const titleLineHeight = typography.rowTitle.lineHeight * useFontScale();
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <View style={styles.timeline}>
        <View style={[styles.number, { minHeight: titleLineHeight }]}>
          <PlaceNumber number={index + 1} />
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.outlineVariant }]} />}
      </View>
      <View style={styles.content}>
        <Text role="heading" variant="rowTitle">
          {place.name}
        </Text>
        {place.text !== '' && <Text selectable>{place.text}</Text>}
        <MediaGallery media={place.media} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  timeline: { alignItems: 'center' },
  number: { justifyContent: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs },
  content: { flex: 1, gap: spacing.sm, paddingTop: 2, paddingBottom: spacing.xl },
});
