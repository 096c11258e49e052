import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type ColorName, getIdentityColor } from '@/constants/colors';
import { radius } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getInitial, type UserProfile } from '@/domain/users/userProfile';
import { useMediaUri } from '@/lib/hooks/media/useMediaUri';

const INITIAL_SIZE_RATIO = 0.4;

interface AvatarProps {
  user: Pick<UserProfile, 'id' | 'nickname' | 'avatarUrl'>;
  size?: number;
  /** `accent` marks the team leader. */
  ringColor?: ColorName;
}

/** A user's photo, over their initial while it loads or if they have none. */
export function Avatar({ user, size = 44, ringColor }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = user.id === useUserId() ? colors.primary : getIdentityColor(user.id);
  const photoUri = useMediaUri(user.avatarUrl);
  const initial = getInitial(user.nickname);
  const fontSize = Math.round(size * INITIAL_SIZE_RATIO);

  return (
    <View
      aria-hidden
      style={[
        styles.ring,
        { width: size, height: size },
        ringColor && { padding: 2, backgroundColor: colors[ringColor] },
      ]}
    >
      <View style={[styles.disc, { backgroundColor }]}>
        {initial === '' ? (
          <Icon name="account" size={size / 2} color="onPrimary" />
        ) : (
          <Text
            variant="rowTitle"
            color="onPrimary"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.25 }}
          >
            {initial}
          </Text>
        )}
        {photoUri !== null && (
          <Image source={photoUri} recyclingKey={user.id} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radius.full },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
});
