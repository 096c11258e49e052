import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';

import { MapStyleSheet } from './MapStyleSheet';

interface MapControlsProps {
  /** The distance from the top of the parent. */
  top: number;
  /** Without it there is no Recentre button. */
  onRecenter?: () => void;
  /** Whether the camera follows the user. */
  isCentered?: boolean;
  /** Further buttons. */
  children?: ReactNode;
}

/** The column of round buttons at the right edge of a map. It is a sibling of MapView. */
export function MapControls({
  top,
  onRecenter,
  isCentered = false,
  children,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation('map');
  const [isStyleSheetOpen, setIsStyleSheetOpen] = useState(false);

  return (
    <View style={[styles.column, { top }]}>
      <IconButton icon="layers-outline" label={t('style.title')} onPress={() => setIsStyleSheetOpen(true)} />
      {onRecenter && (
        <IconButton
          icon={isCentered ? 'crosshairs-gps' : 'crosshairs'}
          iconColor={isCentered ? 'primaryForeground' : 'onSurface'}
          label={t('recenter')}
          onPress={onRecenter}
        />
      )}
      {children}
      <MapStyleSheet isOpen={isStyleSheetOpen} onClose={() => setIsStyleSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', right: spacing.lg, gap: spacing.sm, pointerEvents: 'box-none' },
});
