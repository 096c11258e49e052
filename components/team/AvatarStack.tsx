import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Avatar } from '@/components/users/Avatar';
import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';

const DISC_SIZE = 36;
const DISC_OVERLAP = 10;

interface AvatarStackProps {
  userIds: readonly string[];
  maxDiscCount: number;
}

/** Overlapping avatars. The last disc counts the users who do not fit. */
export function AvatarStack({ userIds, maxDiscCount }: AvatarStackProps): ReactElement {
  const { colors } = useTheme();
  const profiles = useUserProfiles(
    userIds.length > maxDiscCount ? userIds.slice(0, maxDiscCount - 1) : userIds,
  );
  const hiddenCount = userIds.length - profiles.length;

  return (
    <View aria-hidden style={styles.stack}>
      {profiles.map((profile) => (
        <View key={profile.id} style={styles.disc}>
          <Avatar user={profile} size={DISC_SIZE} ringColor="surface" />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View
          style={[
            styles.disc,
            styles.counter,
            { backgroundColor: colors.primaryContainer, borderColor: colors.surface },
          ]}
        >
          <Text variant="caption" color="primaryForeground" allowFontScaling={false}>
            +{hiddenCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', paddingLeft: DISC_OVERLAP },
  disc: { marginLeft: -DISC_OVERLAP },
  counter: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
