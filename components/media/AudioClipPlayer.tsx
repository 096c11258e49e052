import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Attachment } from '@/domain/media/media';
import { decodeWaveform } from '@/domain/media/waveform';
import { useClipPlayback } from '@/lib/hooks/media/useClipPlayback';
import { formatMinutesAndSeconds } from '@/lib/i18n/measurements';

import { Waveform } from './Waveform';

const SURFACE_COLORS = {
  button: 'primary',
  icon: 'onPrimary',
  bars: 'primaryForeground',
  text: 'onSurfaceVariant',
} as const;

const VARIANT_COLORS = {
  row: { ...SURFACE_COLORS, fill: 'surfaceVariant' },
  bubble: { ...SURFACE_COLORS, fill: 'transparent' },
  ownBubble: {
    fill: 'transparent',
    button: 'onPrimary',
    icon: 'primary',
    bars: 'onPrimary',
    text: 'onPrimary',
  },
} satisfies Record<string, Record<string, ColorName>>;

interface AudioClipPlayerProps {
  media: Attachment;
  /** The bubble variants have a fixed width, and no background of their own. */
  variant?: keyof typeof VARIANT_COLORS;
}

export function AudioClipPlayer({ media, variant = 'row' }: AudioClipPlayerProps): ReactElement {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const { status, positionS, togglePlayback } = useClipPlayback(media);
  const { fill, button, icon, bars, text } = VARIANT_COLORS[variant];
  const durationS = Math.max(1, media.durationS ?? 0);
  const isActive = status === 'playing' || status === 'loading';

  return (
    <PressTarget
      label={isActive ? t('audio.pause') : t('audio.play', { duration: formatMinutesAndSeconds(durationS) })}
      feedback="card"
      onPress={togglePlayback}
      style={[styles.player, variant !== 'row' && styles.bubblePlayer, { backgroundColor: colors[fill] }]}
    >
      <View style={[styles.button, { backgroundColor: colors[button] }]}>
        {status === 'loading' ? (
          <ActivityIndicator color={colors[icon]} />
        ) : (
          <Icon name={isActive ? 'pause' : 'play'} color={icon} />
        )}
      </View>
      {status === 'failed' ? (
        <Text role="alert" variant="footnote" color={text} style={styles.error}>
          {t('audio.failed')}
        </Text>
      ) : (
        <Waveform levels={decodeWaveform(media.waveform)} progress={positionS / durationS} color={bars} />
      )}
      <CompactTextScope>
        <Text variant="secondary" color={text} isTabular>
          {formatMinutesAndSeconds(durationS - positionS)}
        </Text>
      </CompactTextScope>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  player: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 5,
    paddingRight: spacing.md,
    borderRadius: radius.full,
  },
  bubblePlayer: { width: 236, maxWidth: '100%' },
  button: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  error: { flex: 1 },
});
