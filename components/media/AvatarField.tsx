import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Avatar } from '@/components/users/Avatar';
import { radius } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { LocalMedia } from '@/domain/media/media';
import { usePickMedia } from '@/lib/hooks/media/usePickMedia';
import type { PickSource } from '@/lib/platform/media/mediaServices';

import { MediaImage } from './MediaImage';

interface AvatarFieldProps {
  nickname: string;
  /** A picked image or the URL of the saved one. */
  photo: LocalMedia | string | null;
  onChange: (image: LocalMedia | null) => void;
  size?: number;
  isBusy?: boolean;
}

/** The signed-in user's avatar, as a button that chooses, takes or removes the photo. */
export function AvatarField({
  nickname,
  photo,
  onChange,
  size = 112,
  isBusy = false,
}: AvatarFieldProps): ReactElement {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const userId = useUserId();
  const { pickImages } = usePickMedia();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = photo === null ? t('avatar.add') : t('avatar.change');

  async function pickPhoto(source: PickSource): Promise<void> {
    const [image] = await pickImages({ source, maxCount: 1, isAvatar: true });
    if (image) onChange(image);
  }

  const actions: SheetAction[] = [
    { title: t('choosePhoto'), icon: 'image-outline', onPress: () => void pickPhoto('library') },
    { title: t('takePhoto'), icon: 'camera-outline', onPress: () => void pickPhoto('camera') },
  ];
  if (photo !== null) {
    actions.push({
      title: t('avatar.remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => onChange(null),
    });
  }

  return (
    <View style={{ width: size, height: size }}>
      <PressTarget
        label={label}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Avatar user={{ id: userId, nickname, avatarUrl: null }} size={size} />
        {photo !== null && <MediaImage source={photo} style={StyleSheet.absoluteFill} />}
      </PressTarget>
      <View style={[styles.badge, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
        {isBusy ? (
          <ActivityIndicator color={colors.primaryForeground} />
        ) : (
          <Icon name="camera" size={18} color="primaryForeground" />
        )}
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
