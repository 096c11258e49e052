import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { PANEL_MARGIN, spacing } from '@/constants/theme';
import type { WorkItem } from '@/domain/community/feedItem';
import type { WorkPlace } from '@/domain/tracks/work';
import { useOpenItem } from '@/lib/hooks/community/useOpenItem';
import { useFollowTrack } from '@/lib/hooks/tracks/useFollowTrack';
import { useFloatingBottomOffset } from '@/lib/hooks/useFloatingBottomOffset';

import { ReactionButtons } from './ReactionButtons';

export const WORK_ACTION_BAR_HEIGHT = 64;

interface WorkActionBarProps {
  work: WorkItem;
  /** Undefined until they have loaded. */
  places: WorkPlace[] | undefined;
}

export function WorkActionBar({ work, places }: WorkActionBarProps): ReactElement {
  const { t } = useTranslation('community');
  const bottom = useFloatingBottomOffset();
  const { openComments } = useOpenItem(work);
  const followTrack = useFollowTrack();

  return (
    <FloatingSurface style={[styles.bar, { bottom }]}>
      <ReactionButtons item={work} onCommentsPress={openComments} />
      <Button
        icon="navigation-variant"
        size="medium"
        label={t('work.follow')}
        isDisabled={places === undefined}
        onPress={() => followTrack({ ...work, places: places ?? [] })}
        style={styles.followButton}
      />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: PANEL_MARGIN,
    right: PANEL_MARGIN,
    minHeight: WORK_ACTION_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
  },
  followButton: { flexShrink: 1 },
});
