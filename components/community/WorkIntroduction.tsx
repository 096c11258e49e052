import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaGallery } from '@/components/media/MediaGallery';
import { MediaViewer } from '@/components/media/MediaViewer';
import { IconButton } from '@/components/ui/IconButton';
import { PressTarget } from '@/components/ui/PressTarget';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/useFontScale';
import { TRAVEL_MODE_ICONS } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { WorkItem } from '@/domain/community/feedItem';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { Byline } from './Byline';
import { HiddenNotice } from './HiddenNotice';
import { WorkFigures } from './WorkFigures';
import { WorkThumbnail } from './WorkThumbnail';

const THUMBNAIL_SIZE = 96;

interface WorkIntroductionProps {
  work: WorkItem;
  /** The height of the transparent area above the panel, through which the cover shows. */
  panelTop: number;
}

/** The top of a work's page: its title, author, figures and introduction. */
export function WorkIntroduction({ work, panelTop }: WorkIntroductionProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { colors } = useTheme();
  const navigation = useMainNavigation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const hasPhotoCover = work.coverUrl !== null;
  const titleStyle = useFontScale() > 1 ? styles.titleBelowThumbnail : styles.titleBesideThumbnail;
  // Undefined if the cover is the photo of a place, which that place's gallery opens.
  const coverImage = work.media.find(({ url }) => url === work.coverUrl);
  const coverStyle = [styles.coverButton, { height: panelTop }];

  function openMap(): void {
    navigation.navigate('WorkMap', { trackId: work.id });
  }

  return (
    <View style={{ paddingTop: panelTop }}>
      {!hasPhotoCover && <PressTarget label={t('work.mapCover')} onPress={openMap} style={coverStyle} />}
      {coverImage && (
        <>
          <PressTarget label={t('work.cover')} onPress={() => setIsViewerOpen(true)} style={coverStyle} />
          <MediaViewer
            images={[coverImage]}
            initialIndex={isViewerOpen ? 0 : null}
            onClose={() => setIsViewerOpen(false)}
          />
        </>
      )}
      <View style={[styles.panel, { backgroundColor: colors.surface }]}>
        <View style={[styles.titleRow, hasPhotoCover && titleStyle]}>
          <Text role="heading" variant="detailTitle" style={styles.title}>
            {work.title}
          </Text>
          {!hasPhotoCover && (
            <IconButton icon="map-outline" variant="tonal" label={t('work.showMap')} onPress={openMap} />
          )}
        </View>
        <View style={styles.authorRow}>
          <Byline userId={work.ownerId} date={work.publishedAt} isCompact />
          <StatusChip
            tone="primary"
            icon={TRAVEL_MODE_ICONS[work.mode]}
            label={t(`common:modes.${work.mode}`)}
          />
        </View>
        <HiddenNotice item={work} />
        <WorkFigures work={work} />
        {work.intro !== '' && <Text selectable>{work.intro}</Text>}
        <MediaGallery media={work.media.filter((media) => media !== coverImage)} />
      </View>
      {hasPhotoCover && (
        <PressTarget
          label={t('work.showMap')}
          onPress={openMap}
          style={[styles.thumbnailButton, { top: panelTop - THUMBNAIL_SIZE / 2 - spacing.sm }]}
        >
          <WorkThumbnail work={work} size={THUMBNAIL_SIZE} />
        </PressTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.lg + spacing.xs,
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
  },
  coverButton: { position: 'absolute', top: 0, left: 0, right: 0 },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  titleBesideThumbnail: { marginRight: THUMBNAIL_SIZE + spacing.sm },
  titleBelowThumbnail: { marginTop: spacing.xl },
  authorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -spacing.sm },
  thumbnailButton: { position: 'absolute', right: spacing.lg, borderRadius: radius.field },
});
