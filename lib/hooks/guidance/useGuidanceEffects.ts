import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';

import { useCloseGuidanceAfterTrip } from './useOpenGuidance';
import { useResumeOffer } from './useResumeOffer';

function useTripNotifications(): void {
  const { t } = useTranslation('guidance');
  const { guidance, settings } = useSessionServices();
  const { showToast } = useToast();

  useEffect(
    () =>
      guidance.store.subscribe(({ lastPrompt, didDropViaPoints }, previousState) => {
        if (didDropViaPoints && !previousState.didDropViaPoints) showToast(t('status.droppedViaPoints'));
        // With the voice on, the screen reader's speech would overlap it.
        if (
          lastPrompt &&
          lastPrompt !== previousState.lastPrompt &&
          !settings.store.getState().isVoiceEnabled
        ) {
          AccessibilityInfo.announceForAccessibility(lastPrompt.text);
        }
      }),
    [guidance, settings, showToast, t],
  );
}

/** The parts of guidance that need the UI and apply on every screen. Call it once, above the stack. */
export function useGuidanceEffects(): void {
  useResumeOffer();
  useTripNotifications();
  useCloseGuidanceAfterTrip();
}
