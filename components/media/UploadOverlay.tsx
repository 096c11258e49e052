import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BUTTON_COLORS } from '@/components/ui/Button';
import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useRetryUpload, useUploadState } from '@/lib/hooks/media/useUploadState';

const OVERLAY_COLORS = { fill: 'mediaScrim', content: 'onMedia' } as const;

interface UploadOverlayProps {
  mediaId: string;
  /** Renders as a row instead, below a clip whose controls must not be covered. */
  isInline?: boolean;
}

/** Covers its parent with the progress of an upload, or with Retry after a failure. */
export function UploadOverlay({ mediaId, isInline = false }: UploadOverlayProps): ReactElement | null {
  const { t } = useTranslation(['media', 'common']);
  const { colors } = useTheme();
  const state = useUploadState(mediaId);
  const retryUpload = useRetryUpload();
  if (state === undefined || state.status === 'uploaded') return null;

  const inlineColors = state.status === 'retry' ? BUTTON_COLORS.danger : BUTTON_COLORS.tonal;
  const { fill, content } = isInline ? inlineColors : OVERLAY_COLORS;
  const style = [
    isInline ? styles.inline : StyleSheet.absoluteFill,
    styles.overlay,
    { backgroundColor: colors[fill] },
  ];

  if (state.status === 'retry') {
    return (
      <PressTarget
        label={t('upload.retry')}
        feedback="row"
        onPress={() => retryUpload(mediaId)}
        style={style}
      >
        <Icon name="refresh" color={content} />
        <OverlayCaption color={content} text={t('common:actions.retry')} />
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
        <Icon name="cloud-upload-outline" color={content} />
      ) : (
        <ActivityIndicator aria-hidden color={colors[content]} />
      )}
      <OverlayCaption
        color={content}
        text={percent === null ? t('upload.waiting') : t('upload.progress', { percent })}
      />
    </View>
  );
}

function OverlayCaption({ text, color }: { text: string; color: ColorName }): ReactElement {
  return (
    <CompactTextScope>
      <Text variant="caption" color={color} isTabular>
        {text}
      </Text>
    </CompactTextScope>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  inline: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', borderRadius: radius.full },
  progress: { pointerEvents: 'none' },
});
