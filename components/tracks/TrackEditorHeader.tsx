import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { ShareToChatSheet } from '@/components/chats/ShareToChatSheet';
import { BackButton } from '@/components/ui/BackButton';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import type { OutgoingContent } from '@/domain/chats/outgoingMessage';
import type { Track } from '@/domain/tracks/track';
import type { TrackPublication } from '@/lib/hooks/tracks/useTrackPublication';

import { useMapHeaderHeight } from './TrackMapHeader';
import { TrackMenu } from './TrackMenu';

interface TrackEditorHeaderProps {
  track: Track;
  publication: TrackPublication;
  scrollOffset: SharedValue<number>;
}

/** Floats over the map, and gains its surface as the map scrolls away. */
export function TrackEditorHeader({
  track,
  publication,
  scrollOffset,
}: TrackEditorHeaderProps): ReactElement {
  const { t } = useTranslation('tracks');
  const mapHeight = useMapHeaderHeight();
  const offsetPastMap = useDerivedValue(() => scrollOffset.get() - mapHeight / 2);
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
        <View style={styles.spacer} />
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
  spacer: { flex: 1 },
});
