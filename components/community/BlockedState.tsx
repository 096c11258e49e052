import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function BlockedState({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('community');
  return (
    <EmptyState icon="cancel" title={t('blocked.title')} message={t('blocked.message')}>
      {children}
    </EmptyState>
  );
}
