import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { type ErrorCode, hasErrorCode } from '@/domain/errors';
import type { RouteChoices } from '@/lib/hooks/routing/useRouteChoices';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

import { RouteList } from './RouteList';

const SKELETON_ROW_COUNT = 2;

/** Repeating the request would give the same error. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'routing/NO_ROUTE',
  'routing/NO_SEGMENT',
  'routing/DISTANCE_EXCEEDED',
  'routing/INVALID_REQUEST',
];

interface RouteResultsProps {
  query: UseQueryResult<RouteChoices>;
  selectedRouteId: string | null;
  onSelect: (routeId: string) => void;
}

export function RouteResults({ query, ...listProps }: RouteResultsProps): ReactElement {
  const { t } = useTranslation();
  if (query.data) return <RouteList choices={query.data} isOutdated={query.isRefetchError} {...listProps} />;

  if (query.error) {
    const retryAction = { label: t('actions.retry'), onPress: () => void query.refetch() };
    return (
      <Notice
        icon={hasErrorCode(query.error, 'common/UNREACHABLE') ? 'cloud-off-outline' : 'alert-circle-outline'}
        color="surfaceVariant"
        message={getErrorMessage(query.error)}
        action={hasErrorCode(query.error, ...PERMANENT_ERROR_CODES) ? undefined : retryAction}
        style={styles.error}
      />
    );
  }

  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Card key={index} color="surfaceVariant" style={styles.skeletonRow}>
          <SkeletonBlock width="25%" height={18} />
          <SkeletonBlock width="60%" height={14} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  error: { paddingVertical: spacing.md },
  skeleton: { flexShrink: 1, gap: spacing.sm, overflow: 'hidden' },
  skeletonRow: { gap: spacing.sm, padding: spacing.md },
});
