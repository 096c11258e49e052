import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ReactElement, type Ref, use } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { type TextVariant, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { MaxFontScaleContext } from './CompactTextScope';

export interface TextInputProps extends NativeTextInputProps {
  /** The accessibility label. */
  label: string;
  variant?: TextVariant;
  /** Not attached inside a sheet; use `autoFocus` there. */
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame. Inside a Sheet it also lifts the sheet above the keyboard. */
export function TextInput({ label, variant = 'body', style, ref, ...props }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isInSheet = useBottomSheetInternal(true) !== null;
  // No `lineHeight`: on iOS it shifts the text of a single-line input downwards.
  const { fontSize, fontWeight } = typography[variant];

  const inputProps: NativeTextInputProps = {
    'aria-label': label,
    maxFontSizeMultiplier: use(MaxFontScaleContext),
    placeholderTextColor: colors.onSurfaceVariant,
    selectionColor: colors.primaryForeground,
    keyboardAppearance: isDark ? 'dark' : 'light',
    style: [styles.input, { fontSize, fontWeight, color: colors.onSurface }, style],
    ...props,
  };
  return isInSheet ? <BottomSheetTextInput {...inputProps} /> : <NativeTextInput ref={ref} {...inputProps} />;
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, position: 'relative' },
});
