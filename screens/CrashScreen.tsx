import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAppServices } from '@/contexts/RuntimeContext';

export function CrashScreen(): ReactElement {
  const { t } = useTranslation();
  const { restartApp } = useAppServices();
  return (
    <Screen>
      <EmptyState icon="alert-circle-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button icon="restart" label={t('crash.restart')} onPress={restartApp} />
      </EmptyState>
    </Screen>
  );
}
