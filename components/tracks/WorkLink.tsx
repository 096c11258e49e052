import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useWork } from '@/lib/hooks/tracks/useWork';
import { formatTrackSize } from '@/lib/i18n/trackTexts';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { TrackThumbnail } from './TrackThumbnail';

const THUMBNAIL_SIZE = 48;

interface WorkLinkProps {
  trackId: string;
  /** Shown until the work has loaded, and if it is unavailable. */
  fallbackTitle?: string;
}

/** A row that opens a published track, or shows why it is unavailable. */
export function WorkLink({ trackId, fallbackTitle }: WorkLinkProps): ReactElement {
  const { t } = useTranslation(['tracks', 'common']);
  const { colors } = useTheme();
  const navigation = useMainNavigation();
  const units = useSetting('units');
  const { data, isError, refetch } = useWork(trackId);
  const work = data?.status === 'visible' ? data : null;
  const isUnavailable = data !== undefined && work === null;
  const canRetry = isError && data === undefined;

  function getSubtitle(): string {
    if (work) return formatTrackSize(work.distanceM, work.placeCount, units);
    if (isUnavailable) return t('link.unavailable');
    return canRetry ? t('link.loadFailed') : t('common:loading');
  }

  const title = work?.title ?? fallbackTitle ?? t('link.track');
  return (
    <PressTarget
      label={`${title}, ${getSubtitle()}`}
      feedback="card"
      disabled={isUnavailable}
      onPress={() => (canRetry ? void refetch() : navigation.navigate('Work', { trackId }))}
      style={[
        styles.link,
        { backgroundColor: isUnavailable ? colors.surfaceVariant : colors.primaryContainer },
      ]}
    >
      {work ? (
        <TrackThumbnail polyline={work.polyline} width={THUMBNAIL_SIZE} borderRadius={radius.small} />
      ) : (
        <View style={[styles.iconFrame, { backgroundColor: colors.surface }]}>
          <Icon
            name={isUnavailable ? 'map-marker-off-outline' : 'map-marker-path'}
            color="onSurfaceVariant"
          />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {getSubtitle()}
        </Text>
      </View>
      {!isUnavailable && (
        <Icon name={canRetry ? 'refresh' : 'chevron-right'} size={20} color="onSurfaceVariant" />
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.field,
  },
  iconFrame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  texts: { flex: 1 },
});
