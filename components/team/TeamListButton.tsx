import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressTarget } from '@/components/ui/PressTarget';
import { radius } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';

import { AvatarStack } from './AvatarStack';

interface TeamListButtonProps {
  memberIds: readonly string[];
  onPress: () => void;
}

export function TeamListButton({ memberIds, onPress }: TeamListButtonProps): ReactElement {
  const { t } = useTranslation('team');
  const userId = useUserId();
  const teammateIds = memberIds.filter((id) => id !== userId);
  return (
    <PressTarget label={t('openList', { count: memberIds.length })} onPress={onPress} style={styles.button}>
      <AvatarStack userIds={teammateIds.length > 0 ? teammateIds : memberIds} backgroundColor="surface" />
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
