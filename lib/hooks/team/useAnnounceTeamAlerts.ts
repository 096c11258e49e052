import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSessionServices } from '@/contexts/RuntimeContext';

/** Sends each team alert to the screen reader while the voice, which would otherwise speak it, is muted. */
export function useAnnounceTeamAlerts(): void {
  const { teamAnnouncer, settings } = useSessionServices();
  useEffect(
    () =>
      teamAnnouncer.store.subscribe(({ alert }) => {
        if (!alert || settings.store.getState().isVoiceEnabled) return;
        AccessibilityInfo.announceForAccessibility(teamAnnouncer.formatSpeech(alert));
      }),
    [teamAnnouncer, settings],
  );
}
