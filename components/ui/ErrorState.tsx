import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/domain/errors';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ error, onRetry, title }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={hasErrorCode(error, 'common/UNREACHABLE') ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={title ?? t('loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button icon="refresh" label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
