import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { TRAVEL_MODE_ICONS } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import type { Work } from '@/domain/tracks/work';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { formatDistance, formatDuration } from '@/lib/i18n/measurements';

import { WorkCover } from './WorkCover';
import { WorkThumbnail } from './WorkThumbnail';

const COVER_HEIGHT = 196;
/** The screen's gutter and the card's padding, on both sides. */
const HORIZONTAL_INSET = 4 * spacing.lg;

export function WorkSummary({ work, onPress }: { work: Work; onPress: () => void }): ReactElement {
  const { t } = useTranslation('tracks');
  const { width } = useWindowDimensions();
  const figures = [
    formatDistance(work.distanceM, useSetting('units')),
    ...(work.durationS === null ? [] : [formatDuration(work.durationS)]),
    t('placeCount', { count: work.placeCount }),
  ];

  return (
    <PressTarget
      label={work.title}
      accessibilityHint={figures.join(', ')}
      feedback="card"
      onPress={onPress}
      style={styles.summary}
    >
      <View style={styles.cover}>
        <WorkCover work={work} width={width - HORIZONTAL_INSET} height={COVER_HEIGHT} />
        {work.coverUrl !== null && <WorkThumbnail work={work} size={84} style={styles.thumbnail} />}
      </View>
      <Text variant="headerTitle">{work.title}</Text>
      <View style={styles.figures}>
        <Icon name={TRAVEL_MODE_ICONS[work.mode]} size={16} color="primaryForeground" />
        <Text variant="label" color="primaryForeground" style={styles.figuresText}>
          {figures.join(' · ')}
        </Text>
      </View>
      {work.intro !== '' && (
        <Text variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
          {work.intro}
        </Text>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  cover: { marginBottom: spacing.sm, borderRadius: radius.field, overflow: 'hidden' },
  thumbnail: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  figures: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  figuresText: { flex: 1 },
});
