import { StatusBar, type StatusBarProps } from 'expo-status-bar';
import { type ComponentType, createContext } from 'react';
import { Text, type TextProps } from 'react-native';

interface SystemUi {
  /** Follows the font scale. */
  SystemText: ComponentType<TextProps>;
  /** The most recently mounted one sets the colour of the status bar's content. */
  SystemStatusBar: ComponentType<StatusBarProps>;
  /** Replaces the font scale that the system reports. */
  fontScale?: number;
}

/** The parts of the interface that the operating system provides. An entry point can replace them. */
export const SystemUiContext = createContext<SystemUi>({ SystemText: Text, SystemStatusBar: StatusBar });
