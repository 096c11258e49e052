import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, PANEL_MARGIN, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAndroidBackHandler } from '@/lib/hooks/useAndroidBackHandler';
import { useFloatingBottomOffset } from '@/lib/hooks/useFloatingBottomOffset';
import { useOverlayLifecycle } from '@/lib/hooks/useOverlayLifecycle';

import { Overlay } from './Overlay';
import { Text } from './Text';

const CLOSE_DURATION_MS = 220;

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** False leaves the screen behind the sheet undimmed, for a sheet that describes the map. */
  hasScrim?: boolean;
  /** The largest share of the window's height that the sheet takes before its content scrolls. */
  maxHeightRatio?: number;
  children: ReactNode;
}

/**
 * A modal bottom sheet as tall as its content. The content is mounted only while the sheet is visible,
 * at the root of the app: it has the app's contexts, but not those of the screen that renders the sheet.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useOverlayLifecycle(isOpen, onClose);

  useEffect(() => {
    if (isOpen || !isMounted) return undefined;
    const timer = setTimeout(() => setIsMounted(false), CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  isOpen,
  onClose,
  title,
  subtitle,
  hasScrim = true,
  maxHeightRatio = 0.85,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors, springs } = useTheme();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const bottomOffset = useFloatingBottomOffset();
  const sheetRef = useRef<BottomSheet>(null);

  useAndroidBackHandler(onClose);
  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close({ duration: CLOSE_DURATION_MS });
  }, [isOpen]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        accessibilityLabel={t('actions.close')}
        accessibilityHint=""
        style={[backdropProps.style, { backgroundColor: hasScrim ? colors.scrim : colors.transparent }]}
      />
    ),
    [colors, hasScrim, t],
  );

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        detached
        enablePanDownToClose
        // The default groups the whole sheet into one element for screen readers.
        accessible={false}
        topInset={top}
        bottomInset={bottomOffset}
        maxDynamicContentSize={height * maxHeightRatio}
        keyboardBlurBehavior="restore"
        animationConfigs={{ ...springs.move, overshootClamping: true }}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetOutline}
        handleIndicatorStyle={[styles.grabber, { backgroundColor: colors.outline }]}
        onClose={isOpen ? onClose : undefined}
        style={[styles.sheet, { backgroundColor: colors.surface }]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {title !== undefined && (
            <View>
              <Text role="heading" variant="sheetTitle">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="secondary" color="onSurfaceVariant">
                  {subtitle}
                </Text>
              )}
            </View>
          )}
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

/** Replaces the library's background, which screen readers would announce. A shadow does not show on a dark map. */
function SheetOutline(): ReactElement | null {
  const { colors, isDark } = useTheme();
  if (!isDark) return null;
  return <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.outlineVariant }]} />;
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  sheet: {
    marginHorizontal: PANEL_MARGIN,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    boxShadow: FLOATING_SHADOW,
  },
  outline: { borderWidth: 1, borderRadius: radius.sheet, pointerEvents: 'none' },
  grabber: { width: 36, height: 5, opacity: 0.45 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
