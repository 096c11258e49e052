import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsRecording } from '@/lib/hooks/tracks/useRecording';

/** Renders nothing unless a track is being recorded. */
export function RecordingIndicator(): ReactElement | null {
  const { t } = useTranslation('tracks');
  if (!useIsRecording()) return null;
  return (
    <View accessible aria-label={t('recording.indicatorLabel')} style={styles.indicator}>
      <Icon name="circle" size={9} color="error" />
      <Text variant="label" color="error" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('recording.indicator')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
