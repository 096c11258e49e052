import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_IMAGE_COUNT } from '@/domain/media/limits';

interface AddMediaTileProps {
  imageCount: number;
  isBusy: boolean;
  onPress: () => void;
}

export function AddMediaTile({ imageCount, isBusy, onPress }: AddMediaTileProps): ReactElement {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  return (
    <PressTarget
      label={t('add')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.primaryContainer }]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primaryForeground} />
      ) : (
        <Icon name="plus" size={24} color="primaryForeground" />
      )}
      <CompactTextScope>
        <Text variant="caption" color="primaryForeground" isCentered>
          {t('imageCount', { count: imageCount, max: MAX_IMAGE_COUNT })}
        </Text>
      </CompactTextScope>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
});
