import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { getIdentityColor } from '@/constants/colors';
import { type IconName, TRAVEL_MODE_ICONS } from '@/constants/icons';
import type { Chat } from '@/domain/chats/chat';

const CORNER_RADIUS_RATIO = 0.32;
const ICON_SIZE_RATIO = 0.52;

export function getGroupIcon(mode: Chat['mode']): IconName {
  return mode ? TRAVEL_MODE_ICONS[mode] : 'account-group';
}

export function GroupAvatar({
  group,
  size,
}: {
  group: Pick<Chat, 'id' | 'mode'>;
  size: number;
}): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO };
  return (
    <View style={[styles.tile, shape, { backgroundColor: getIdentityColor(group.id) }]}>
      <Icon name={getGroupIcon(group.mode)} size={Math.round(size * ICON_SIZE_RATIO)} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
