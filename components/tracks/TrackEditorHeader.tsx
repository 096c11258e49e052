import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { ShareToChatSheet } from '@/components/chats/ShareToChatSheet';
import { BackButton } from '@/components/ui/BackButton';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { OutgoingContent } from '@/domain/chats/outgoingMessage';
import type { Track } from '@/domain/tracks/track';
import type { TrackPublication } from '@/lib/hooks/tracks/useTrackPublication';

import { useMapHeaderHeight } from './TrackMapHeader';
import { TrackMenu } from './TrackMenu';

const TITLE_FADE_DISTANCE = 64;

interface TrackEditorHeaderProps {
  track: Track;
  publication: TrackPublication;
  scrollOffset: SharedValue<number>;
}

/** Overlays the map. Its background and title fade in once half of the map has scrolled out of view. */
export function TrackEditorHeader({
  track,
  publication,
  scrollOffset,
}: TrackEditorHeaderProps): ReactElement {
  const { t } = useTranslation('tracks');
  const mapHeight = useMapHeaderHeight();
  const offsetPastMap = useDerivedValue(() => scrollOffset.get() - mapHeight / 2);
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(offsetPastMap.get(), [0, TITLE_FADE_DISTANCE], [0, 1], 'clamp'),
  }));
  const [sharedContent, setSharedContent] = useState<OutgoingContent | null>(null);

  async function shareTrack(): Promise<void> {
    if (await publication.ensurePublished(track)) {
      setSharedContent({ kind: 'track', body: { trackId: track.id, title: track.title } });
    }
  }

  return (
    <View style={styles.header}>
      <HeaderBar scrollOffset={offsetPastMap}>
        <BackButton />
        <Animated.View aria-hidden style={[styles.title, titleStyle]}>
          <Text variant="headerTitle" numberOfLines={1}>
            {track.title}
          </Text>
        </Animated.View>
        {track.status !== 'hidden' && (
          <IconButton
            icon="share-outline"
            label={t('editor.share')}
            isDisabled={publication.isBusy}
            onPress={() => void shareTrack()}
          />
        )}
        <TrackMenu track={track} onUnpublish={() => void publication.unpublishTrack(track)} />
      </HeaderBar>
      <ShareToChatSheet content={sharedContent} onClose={() => setSharedContent(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
  title: { flex: 1, paddingLeft: spacing.xs },
});
