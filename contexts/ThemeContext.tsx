import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { createStore, useStore } from 'zustand';

import { StatusBar } from '@/components/ui/StatusBar';
import { createTheme, type DesignLanguage, type Theme } from '@/constants/theme';
import { createDefaultSettings } from '@/domain/settings';

import { UserSessionContext } from './RuntimeContext';

const ThemeContext = createContext<Theme>(createTheme('glass', false));
const signedOutSettings = createStore(() => createDefaultSettings(null));

interface ThemeProviderProps {
  designLanguage: DesignLanguage;
  /** Treats the system's colour scheme as dark. */
  prefersDark?: boolean;
  children: ReactNode;
}

export function ThemeProvider({
  designLanguage,
  prefersDark = false,
  children,
}: ThemeProviderProps): ReactElement {
  const settingsStore = use(UserSessionContext)?.services.settings.store ?? signedOutSettings;
  const appearance = useStore(settingsStore, (settings) => settings.appearance);
  const systemScheme = useColorScheme();
  const isDark = appearance === 'system' ? prefersDark || systemScheme === 'dark' : appearance === 'dark';
  const theme = useMemo(() => createTheme(designLanguage, isDark), [designLanguage, isDark]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
