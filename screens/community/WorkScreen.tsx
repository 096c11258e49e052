import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ItemMenuButton } from '@/components/community/ItemMenuButton';
import { ItemScreen } from '@/components/community/ItemScreen';
import { ParallaxCover } from '@/components/community/ParallaxCover';
import { RetryNotice } from '@/components/community/RetryNotice';
import { ShareButton } from '@/components/community/ShareButton';
import { WORK_ACTION_BAR_HEIGHT, WorkActionBar } from '@/components/community/WorkActionBar';
import { WorkIntroduction } from '@/components/community/WorkIntroduction';
import { WorkPlaceRow } from '@/components/community/WorkPlaceRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { WorkItem } from '@/domain/community/feedItem';
import { useWorkPlaces } from '@/lib/hooks/tracks/useWork';
import { useFloatingBottomOffset } from '@/lib/hooks/useFloatingBottomOffset';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import type { MainScreenProps } from '@/navigation/types';

const COVER_HEIGHT_RATIO = 0.35;
/** The header starts to fade in when the panel is this far below the status bar. */
const HEADER_FADE_DISTANCE = 84;

export function WorkScreen({ route }: MainScreenProps<'Work'>): ReactElement {
  return (
    <ItemScreen type="track" id={route.params.trackId} renderContent={(work) => <WorkStory work={work} />} />
  );
}

function WorkStory({ work }: { work: WorkItem }): ReactElement {
  const { t } = useTranslation('community');
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomOffset = useFloatingBottomOffset();
  const { scrollOffset, scrollProps } = useScreenScroll();
  const { data: places, error, refetch } = useWorkPlaces(work.id);
  const coverHeight = Math.round(useWindowDimensions().height * COVER_HEIGHT_RATIO);
  const panelTop = coverHeight - radius.banner;
  const headerScrollOffset = useDerivedValue(
    () => scrollOffset.get() - (panelTop - top - HEADER_FADE_DISTANCE),
  );
  const surfaceStyle = { backgroundColor: colors.surface };

  return (
    <View style={[styles.story, surfaceStyle]}>
      <View style={styles.header}>
        <ScreenHeader
          scrollOffset={headerScrollOffset}
          trailing={
            <View style={styles.headerButtons}>
              <ShareButton item={work} />
              <ItemMenuButton item={work} />
            </View>
          }
        />
      </View>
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
  story: { flex: 1, overflow: 'hidden' },
  header: { position: 'absolute', zIndex: 1, left: 0, right: 0, pointerEvents: 'box-none' },
  headerButtons: { flexDirection: 'row', gap: spacing.sm },
  error: { paddingHorizontal: spacing.lg },
});
