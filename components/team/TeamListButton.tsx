import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PressTarget } from '@/components/ui/PressTarget';
import { radius } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';

import { AvatarStack } from './AvatarStack';

/** Below this window width, three avatars would wrap the figures beside them. */
const NARROW_WINDOW_WIDTH = 390;

interface TeamListButtonProps {
  memberIds: readonly string[];
  onPress: () => void;
}

export function TeamListButton({ memberIds, onPress }: TeamListButtonProps): ReactElement {
  const { t } = useTranslation('team');
  const userId = useUserId();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const teammateIds = memberIds.filter((id) => id !== userId);
  return (
    <PressTarget label={t('openList', { count: memberIds.length })} onPress={onPress} style={styles.button}>
      <AvatarStack
        userIds={teammateIds.length > 0 ? teammateIds : memberIds}
        maxDiscCount={isNarrow ? 2 : 3}
      />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
