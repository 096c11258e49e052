import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ItemScreen } from '@/components/community/ItemScreen';
import { ParallaxCover } from '@/components/community/ParallaxCover';
import { RetryNotice } from '@/components/community/RetryNotice';
import { WORK_ACTION_BAR_HEIGHT, WorkActionBar } from '@/components/community/WorkActionBar';
import { WorkHeader } from '@/components/community/WorkHeader';
import { WorkIntroduction } from '@/components/community/WorkIntroduction';
import { WorkPlaceRow } from '@/components/community/WorkPlaceRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { WorkItem } from '@/domain/community/feedItem';
import { useWorkPlaces } from '@/lib/hooks/tracks/useWork';
import { useFloatingBottomOffset } from '@/lib/hooks/useFloatingBottomOffset';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import type { MainScreenProps } from '@/navigation/types';

const COVER_HEIGHT_RATIO = 0.35;

export function WorkScreen({ route }: MainScreenProps<'Work'>): ReactElement {
  return (
    <ItemScreen type="track" id={route.params.trackId} renderContent={(work) => <WorkDetail work={work} />} />
  );
}

function WorkDetail({ work }: { work: WorkItem }): ReactElement {
  const { t } = useTranslation('community');
  const { colors } = useTheme();
  const bottomOffset = useFloatingBottomOffset();
  const { scrollOffset, scrollProps } = useScreenScroll();
  const { data: places, error, refetch } = useWorkPlaces(work.id);
  const coverHeight = Math.round(useWindowDimensions().height * COVER_HEIGHT_RATIO);
  const panelTop = coverHeight - radius.banner;
  const surfaceStyle = { backgroundColor: colors.surface };

  return (
    <View style={[styles.detail, surfaceStyle]}>
      <WorkHeader work={work} panelTop={panelTop} scrollOffset={scrollOffset} />
      <ParallaxCover work={work} height={coverHeight} scrollOffset={scrollOffset} />
      <FlashList
        {...scrollProps}
        data={places}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <WorkPlaceRow place={item} index={index} isLast={item === places?.at(-1)} />
        )}
        ListHeaderComponent={<WorkIntroduction work={work} panelTop={panelTop} />}
        ListEmptyComponent={
          error ? (
            <View style={[styles.error, surfaceStyle]}>
              <RetryNotice
                color="surfaceVariant"
                message={t('work.placesFailed')}
                onRetry={() => void refetch()}
              />
            </View>
          ) : (
            <ListSkeleton rowCount={2} />
          )
        }
        contentContainerStyle={{ paddingBottom: bottomOffset + WORK_ACTION_BAR_HEIGHT }}
      />
      <WorkActionBar work={work} places={places} />
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { flex: 1, overflow: 'hidden' },
  error: { paddingHorizontal: spacing.lg },
});
