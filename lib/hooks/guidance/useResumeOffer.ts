import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { useEnsureLocationPermission } from '@/lib/hooks/location/useEnsureLocationPermission';
import type { StoredTrip } from '@/lib/services/guidance/TripStorage';

import { useOpenGuidance } from './useOpenGuidance';
import { useRemoveScreens } from './useRemoveScreens';

/** On mount, offers to resume the trip that was active when the process was killed. */
export function useResumeOffer(): void {
  const { t } = useTranslation(['guidance', 'common']);
  const { createId } = useAppServices();
  const { guidance, tracks } = useSessionServices();
  const requestConfirmation = useConfirmation();
  const ensureLocationPermission = useEnsureLocationPermission();
  const openGuidance = useOpenGuidance();
  const removeScreens = useRemoveScreens();
  const { showToast, showError } = useToast();

  /** Checked after every dialog, because a friend can start another trip while one is open. */
  function hasActiveTrip(): boolean {
    return guidance.store.getState().trip !== null;
  }

  function confirmResume({ trip }: StoredTrip): Promise<boolean> {
    return requestConfirmation({
      icon: 'navigation-variant-outline',
      title: t('resume.title'),
      message: t('resume.message', { destination: trip.plan.destination.name }),
      confirmLabel: t('resume.confirm'),
      cancelLabel: t('resume.cancel'),
    });
  }

  async function resumeTrip(storedTrip: StoredTrip): Promise<void> {
    if (!(await ensureLocationPermission()) || hasActiveTrip()) return;
    guidance.resumeTrip(storedTrip);
    openGuidance();
  }

  /** Ending the trip opened Track save for its recording, which has the trip's id. */
  async function undoEnd({ trip, progressM }: StoredTrip): Promise<void> {
    const isRecordingSaved = (await tracks.readTrack(trip.id)) !== null;
    await resumeTrip({ trip: isRecordingSaved ? { ...trip, id: createId() } : trip, progressM });
    if (hasActiveTrip()) removeScreens(['TrackSave']);
  }

  const offerResume = useEffectEvent(async () => {
    const { interruptedTrip } = guidance.store.getState();
    if (!interruptedTrip) return;
    // The offer repeats for a user who first has to allow location in Settings.
    while (!hasActiveTrip() && (await confirmResume(interruptedTrip))) await resumeTrip(interruptedTrip);
    if (hasActiveTrip()) return;

    guidance.endTrip();
    showToast(t('resume.ended'), {
      label: t('common:actions.undo'),
      onPress: () => void undoEnd(interruptedTrip).catch(showError),
    });
  });

  useEffect(() => void offerResume(), []);
}
