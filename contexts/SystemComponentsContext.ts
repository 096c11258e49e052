import { StatusBar, type StatusBarProps } from 'expo-status-bar';
import { type ComponentType, createContext } from 'react';
import { Text, type TextProps } from 'react-native';

export interface SystemComponents {
  /** Follows the system's font scale. */
  SystemText: ComponentType<TextProps>;
  /** The most recently mounted one sets the colour of the status bar's content. */
  SystemStatusBar: ComponentType<StatusBarProps>;
}

/** The components that depend on the operating system. An entry point can replace them. */
export const SystemComponentsContext = createContext<SystemComponents>({
  SystemText: Text,
  SystemStatusBar: StatusBar,
});
