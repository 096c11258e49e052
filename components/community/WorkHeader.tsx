import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import type { WorkItem } from '@/domain/community/feedItem';

import { ItemMenuButton } from './ItemMenuButton';
import { ShareButton } from './ShareButton';

/** The header starts to fade in when the panel is this far below the status bar. */
const FADE_START_DISTANCE = 84;

interface WorkHeaderProps {
  work: WorkItem;
  /** The offset of the content panel at rest. */
  panelTop: number;
  scrollOffset: SharedValue<number>;
}

/** Transparent over the cover. It shows the title once the panel's own has scrolled beneath it. */
export function WorkHeader({ work, panelTop, scrollOffset }: WorkHeaderProps): ReactElement {
  const panelDistance = panelTop - useSafeAreaInsets().top;
  const [isTitleVisible, setIsTitleVisible] = useState(false);
  const fadeOffset = useDerivedValue(() => scrollOffset.get() - panelDistance + FADE_START_DISTANCE);

  useAnimatedReaction(
    () => scrollOffset.get() > panelDistance,
    (isVisible, wasVisible) => {
      if (isVisible !== wasVisible) scheduleOnRN(setIsTitleVisible, isVisible);
    },
  );

  return (
    <View style={styles.header}>
      <ScreenHeader
        title={isTitleVisible ? work.title : undefined}
        scrollOffset={fadeOffset}
        trailing={
          <View style={styles.buttons}>
            <ShareButton item={work} />
            <ItemMenuButton item={work} />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', zIndex: 1, left: 0, right: 0, pointerEvents: 'box-none' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
