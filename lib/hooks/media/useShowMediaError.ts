import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAppServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { AppError, hasErrorCode } from '@/domain/errors';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

/** Shows why picking or recording failed, with an action that opens the settings if a permission is missing. */
export function useShowMediaError(): (error: unknown) => void {
  const { t } = useTranslation();
  const { errorReporter } = useAppServices();
  const { showToast } = useToast();
  const settingsAction = { label: t('actions.openSettings'), onPress: () => void Linking.openSettings() };

  return (error) => {
    if (!(error instanceof AppError)) errorReporter.reportError(error);
    const isDenied = hasErrorCode(error, 'media/CAMERA_DENIED', 'media/MICROPHONE_DENIED');
    showToast(getErrorMessage(error), isDenied ? settingsAction : undefined);
  };
}
