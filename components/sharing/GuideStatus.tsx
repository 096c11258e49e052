import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusChip } from '@/components/ui/StatusChip';
import { useGuideRequestState } from '@/lib/hooks/sharing/useGuideRequestState';

const CHIPS_BY_STATE = {
  sent: { tone: 'primary', icon: 'sign-direction' },
  started: { tone: 'success', icon: 'navigation-variant' },
  expired: { tone: 'neutral', icon: 'clock-outline' },
} as const;

/** The state of the request that was sent with a delivered guide card. */
export function GuideStatus({ message }: { message: { id: string } }): ReactElement | null {
  const { t } = useTranslation('sharing');
  const state = useGuideRequestState(message.id);
  if (state === null) return null;

  return (
    <View style={styles.row}>
      <StatusChip {...CHIPS_BY_STATE[state]} label={t(`guide.state.${state}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
