import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';

/** Signs out of an account whose profile is incomplete or has not loaded. */
export function OtherAccountButton(): ReactElement {
  const { t } = useTranslation('auth');
  const { showError } = useToast();
  const runtime = useRuntime();
  return (
    <Button
      variant="text"
      size="medium"
      label={t('profile.otherAccount')}
      onPress={() => void runtime.signOut().catch(showError)}
    />
  );
}
