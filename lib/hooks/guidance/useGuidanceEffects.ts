import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { useEnsureLocationPermission } from '@/lib/hooks/location/useEnsureLocationPermission';
import type { StoredTrip } from '@/lib/services/guidance/TripStorage';

import { useCloseGuidanceAfterTrip, useOpenGuidance } from './useOpenGuidance';

function useResumeOffer(): void {
  const { t } = useTranslation(['guidance', 'common']);
  const { guidance } = useSessionServices();
  const requestConfirmation = useConfirmation();
  const ensureLocationPermission = useEnsureLocationPermission();
  const openGuidance = useOpenGuidance();
  const { showToast } = useToast();

  async function resumeTrip(storedTrip: StoredTrip): Promise<void> {
    // A friend can start another trip while a dialog is open.
    if (!(await ensureLocationPermission()) || guidance.store.getState().trip) return;
    guidance.resumeTrip(storedTrip);
    openGuidance();
  }

  const offerResume = useEffectEvent(async () => {
    const { interruptedTrip } = guidance.store.getState();
    if (!interruptedTrip) return;
    const isConfirmed = await requestConfirmation({
      icon: 'navigation-variant-outline',
      title: t('resume.title'),
      message: t('resume.message', { destination: interruptedTrip.trip.plan.destination.name }),
      confirmLabel: t('resume.confirm'),
      cancelLabel: t('resume.cancel'),
    });
    if (isConfirmed) await resumeTrip(interruptedTrip);
    if (guidance.store.getState().trip) return;

    guidance.endTrip();
    showToast(t('resume.ended'), {
      label: t('common:actions.undo'),
      onPress: () => void resumeTrip(interruptedTrip),
    });
  });

  useEffect(() => void offerResume(), []);
}

function useTripNotifications(): void {
  const { t } = useTranslation('guidance');
  const { guidance, settings } = useSessionServices();
  const { showToast } = useToast();

  useEffect(
    () =>
      guidance.store.subscribe(({ lastPrompt, didDropViaPoints }, previousState) => {
        if (didDropViaPoints && !previousState.didDropViaPoints) showToast(t('status.droppedViaPoints'));
        // With the voice on, a screen reader would talk over it.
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
