import { useEvent } from 'expo';
import { VideoView } from 'expo-video';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Attachment } from '@/domain/media/media';
import { useMediaUri } from '@/lib/hooks/media/useMediaUri';
import { useVideoClip } from '@/lib/hooks/media/useVideoClip';
import { formatMinutesAndSeconds } from '@/lib/i18n/measurements';

import { MediaBadge } from './MediaBadge';

export function VideoClipPlayer({ media }: { media: Attachment }): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { colors } = useTheme();
  const uri = useMediaUri(media);
  const player = useVideoClip(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasStarted, setHasStarted] = useState(false);
  const duration = formatMinutesAndSeconds(media.durationS ?? 0);
  const frameStyle = [styles.frame, { backgroundColor: colors.mediaBackground }];

  function startPlayback(): void {
    setHasStarted(true);
    player.play();
  }

  if (uri === null || status === 'error') {
    return (
      <View style={frameStyle}>
        <CompactTextScope>
          <Text role="alert" variant="secondary" color="onMedia" isCentered>
            {t('video.failed')}
          </Text>
          {uri !== null && (
            <Button
              size="small"
              label={t('common:actions.retry')}
              onPress={() => void player.replaceAsync(uri)}
            />
          )}
        </CompactTextScope>
      </View>
    );
  }

  return (
    <View style={frameStyle}>
      {/* Android's default SurfaceView ignores rounded corners and draws over sheets. */}
      <VideoView player={player} nativeControls={hasStarted} surfaceType="textureView" style={styles.video} />
      {!hasStarted && (
        <>
          <IconButton icon="play" size={56} label={t('video.play', { duration })} onPress={startPlayback} />
          <MediaBadge text={duration} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
