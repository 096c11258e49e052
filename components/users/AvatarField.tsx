import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { radius } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { LocalMedia } from '@/domain/media/media';
import type { AvatarSource } from '@/domain/users/userProfile';
import { usePickMedia } from '@/lib/hooks/media/usePickMedia';
import type { PickSource } from '@/lib/platform/media/mediaServices';

import { Avatar } from './Avatar';

const AVATAR_SIZE = 112;

interface AvatarFieldProps {
  nickname: string;
  avatar: AvatarSource | null;
  isDisabled: boolean;
  onChange: (image: LocalMedia | null) => void;
}

/** The signed-in user's avatar, as a button that chooses, takes or removes the photo. */
export function AvatarField({ nickname, avatar, isDisabled, onChange }: AvatarFieldProps): ReactElement {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const userId = useUserId();
  const { pickImages } = usePickMedia();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = avatar === null ? t('avatar.add') : t('avatar.change');

  async function pickPhoto(source: PickSource): Promise<void> {
    const [image] = await pickImages({ source, maxCount: 1, isAvatar: true });
    if (image) onChange(image);
  }

  const actions: SheetAction[] = [
    { title: t('choosePhoto'), icon: 'image-outline', onPress: () => void pickPhoto('library') },
    { title: t('takePhoto'), icon: 'camera-outline', onPress: () => void pickPhoto('camera') },
  ];
  if (avatar !== null) {
    actions.push({
      title: t('avatar.remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => onChange(null),
    });
  }

  return (
    <View style={styles.field}>
      <PressTarget
        label={label}
        disabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Avatar user={{ id: userId, nickname, avatarUrl: null }} size={AVATAR_SIZE} />
        {avatar !== null && <MediaImage source={avatar} style={StyleSheet.absoluteFill} />}
      </PressTarget>
      <View style={[styles.badge, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
        <Icon name="camera" size={18} color="primaryForeground" />
      </View>
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        actions={actions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'center' },
  button: { borderRadius: radius.full, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
});
