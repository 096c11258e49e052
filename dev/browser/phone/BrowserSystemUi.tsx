import { SystemUiContext } from '@/contexts/SystemUiContext';
import type { StatusBarProps } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useId, useMemo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { createStore, useStore } from 'zustand';

import { displayStore } from './phoneWindow';

/** The style of every mounted status bar by component id, in the order of mounting. */
export const statusBarStyles = createStore<Record<string, StatusBarProps['style']>>(() => ({}));

/** Gives the app a font scale and a status bar, which react-native-web lacks. */
export function BrowserSystemUi({ children }: { children: ReactNode }): ReactElement {
  const fontScale = useStore(displayStore, (state) => state.fontScale);
  const systemUi = useMemo(
    () => ({ SystemText: ScaledText, SystemStatusBar: StackedStatusBar, fontScale }),
    [fontScale],
  );

  // preview.css scales the inputs.
  useEffect(() => document.body.style.setProperty('--font-scale', String(fontScale)), [fontScale]);

  return <SystemUiContext value={systemUi}>{children}</SystemUiContext>;
}

function ScaledText({
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactElement {
  const fontScale = useStore(displayStore, (state) => state.fontScale);
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return <Text style={[style, scaledStyle]} {...props} />;
}

function StackedStatusBar({ style }: StatusBarProps): null {
  const id = useId();
  useEffect(() => {
    statusBarStyles.setState({ [id]: style });
    return () => statusBarStyles.setState({ [id]: undefined });
  }, [id, style]);
  return null;
}
