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
  const loadedState = useGuideRequestState(message.id);
  const isLoading = loadedState === null;
  const state = loadedState ?? 'sent';

  // The hidden chip reserves its height, so the list does not shift when the state arrives.
  return (
    <View aria-hidden={isLoading} style={[styles.row, isLoading && styles.hidden]}>
      <StatusChip {...CHIPS_BY_STATE[state]} label={t(`guide.state.${state}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  hidden: { opacity: 0 },
});
