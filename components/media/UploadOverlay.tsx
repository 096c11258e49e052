import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useRetryUpload, useUploadState } from '@/lib/hooks/media/useUploadState';

interface UploadOverlayProps {
  mediaId: string;
  /** `row` fits over an audio clip. */
  direction?: 'column' | 'row';
}

/** Covers its parent with the progress of an upload, or with Retry after a failure. */
export function UploadOverlay({ mediaId, direction = 'column' }: UploadOverlayProps): ReactElement | null {
  const { t } = useTranslation(['media', 'common']);
  const { colors } = useTheme();
  const state = useUploadState(mediaId);
  const retryUpload = useRetryUpload();
  if (state === undefined || state.status === 'uploaded') return null;

  const style = [
    StyleSheet.absoluteFill,
    styles.overlay,
    { flexDirection: direction, backgroundColor: colors.mediaScrim },
  ];

  if (state.status === 'retry') {
    return (
      <PressTarget
        label={t('upload.retry')}
        feedback="row"
        onPress={() => retryUpload(mediaId)}
        style={style}
      >
        <Icon name="refresh" color="onMedia" />
        <OverlayCaption text={t('common:actions.retry')} />
      </PressTarget>
    );
  }

  const percent = state.status === 'uploading' ? Math.round(state.progress * 100) : null;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('upload.label')}
      aria-valuenow={percent ?? 0}
      style={[style, styles.progress]}
    >
      {percent === null ? (
        <Icon name="cloud-upload-outline" color="onMedia" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.onMedia} />
      )}
      <OverlayCaption text={percent === null ? t('upload.waiting') : t('upload.progress', { percent })} />
    </View>
  );
}

function OverlayCaption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="onMedia" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  progress: { pointerEvents: 'none' },
});
