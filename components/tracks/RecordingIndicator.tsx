import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsRecording } from '@/lib/hooks/tracks/useRecording';

/** Renders nothing unless a track is being recorded. */
export function RecordingIndicator(): ReactElement | null {
  const { t } = useTranslation('tracks');
  if (!useIsRecording()) return null;
  return (
    <View accessible aria-label={t('recording.indicatorLabel')} style={styles.indicator}>
      <Icon name="circle" size={9} color="error" />
      <CompactTextScope>
        <Text variant="label" color="error">
          {t('recording.indicator')}
        </Text>
      </CompactTextScope>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
