import type { SystemComponents } from '@/contexts/SystemComponentsContext';
import type { StatusBarProps } from 'expo-status-bar';
import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { createStore, useStore } from 'zustand';

import { displayStore } from './phoneWindow';

/** The style of every mounted status bar by component id, in the order of mounting. */
export const statusBarStyles = createStore<Record<string, StatusBarProps['style']>>(() => ({}));

/** Applies the simulated font scale as a phone does; react-native-web has none. */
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

export const browserSystemComponents: SystemComponents = {
  SystemText: ScaledText,
  SystemStatusBar: StackedStatusBar,
};
