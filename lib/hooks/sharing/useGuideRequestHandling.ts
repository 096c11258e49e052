import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ConfirmationOptions } from '@/components/ui/ConfirmationDialog';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { useOpenGuidance } from '@/lib/hooks/guidance/useOpenGuidance';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import type { GuidePrompt } from '@/lib/services/sharing/GuideRequests';

/** Opens Navigation when a guide request starts, and asks the user when one cannot. Call it once per session. */
export function useGuideRequestHandling(): void {
  const { t } = useTranslation(['sharing', 'common']);
  const { guideRequests } = useSessionServices();
  const { showError } = useToast();
  const requestConfirmation = useConfirmation();
  const openGuidance = useOpenGuidance();
  const { prompt, guidedTrip } = useStore(guideRequests.store);

  function getConfirmationOptions(shownPrompt: GuidePrompt): ConfirmationOptions {
    const values = { name: shownPrompt.senderName, place: shownPrompt.request.destination.name };
    if (shownPrompt.reason === 'failure') {
      return {
        icon: 'alert-circle-outline',
        title: t('guide.failedTitle', values),
        message: getErrorMessage(shownPrompt.error),
        confirmLabel: t('common:actions.retry'),
        cancelLabel: t('common:actions.notNow'),
      };
    }
    return {
      icon: 'sign-direction',
      title: t('guide.confirmTitle', values),
      message: t(
        shownPrompt.reason === 'teamLeader' ? 'guide.confirmAsLeader' : 'guide.confirmAsMember',
        values,
      ),
      confirmLabel: t('guide.confirm'),
      cancelLabel: t('guide.decline'),
    };
  }

  const showPrompt = useEffectEvent((shownPrompt: GuidePrompt) => {
    requestConfirmation(getConfirmationOptions(shownPrompt))
      .then((isAccepted) => guideRequests.answerPrompt(isAccepted))
      .catch(showError);
  });

  useEffect(() => {
    if (prompt) showPrompt(prompt);
  }, [prompt]);

  useEffect(() => {
    if (guidedTrip) openGuidance();
  }, [guidedTrip, openGuidance]);
}
