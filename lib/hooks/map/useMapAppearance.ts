import { useTheme } from '@/contexts/ThemeContext';
import { useSetting } from '@/lib/hooks/account/useSettings';
import type { MapAppearance } from '@/lib/platform/map/mapProvider';

export function useMapAppearance(): MapAppearance {
  return { mapStyle: useSetting('mapStyle'), isDark: useTheme().isDark };
}
