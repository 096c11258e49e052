import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { Settings } from '@/domain/settings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSessionServices().settings.store, (settings) => settings[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useSessionServices();
  const { showError } = useToast();
  return useCallback(
    (changes) => void settings.updateSettings(changes).catch(showError),
    [settings, showError],
  );
}
