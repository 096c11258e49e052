import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices, useUserId } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import {
  groupReports,
  parseTargetPath,
  type Report,
  type ReportGroup,
  type ReportRequest,
} from '@/domain/community/report';
import type { Observer } from '@/lib/api/listeners';
import {
  createReport,
  type ReportResolution,
  resolveReports,
  subscribeToOpenReports,
} from '@/lib/api/reports';
import { type SubscriptionResult, useSubscription } from '@/lib/hooks/useSubscription';
import { assertOnline } from '@/lib/utils/assertOnline';

import { feedKeys } from './feedKeys';
import { useRemoveFeedItem } from './useRemoveFeedItem';

/** Returns a function that sends a report and shows the outcome. */
export function useSendReport(): (report: ReportRequest) => void {
  const { t } = useTranslation('moderation');
  const { backend, deviceStatus } = useAppServices();
  const userId = useUserId();
  const { showToast, showError } = useToast();

  return useMutation({
    async mutationFn(report: ReportRequest) {
      assertOnline(deviceStatus);
      await createReport(backend, userId, report);
    },
    onSuccess: () => showToast(t('report.sent')),
    onError: showError,
  }).mutate;
}

export function useReportGroups(): SubscriptionResult<ReportGroup[]> {
  const { backend } = useAppServices();
  const { data, ...result } = useSubscription(
    useCallback((observer: Observer<Report[]>) => subscribeToOpenReports(backend, observer), [backend]),
  );
  return { ...result, data: useMemo(() => data && groupReports(data), [data]) };
}

export function useResolveReports(): UseMutationResult<void, Error, ReportResolution> {
  const { t } = useTranslation('moderation');
  const { backend } = useAppServices();
  const queryClient = useQueryClient();
  const { showToast, showError } = useToast();
  const removeFeedItem = useRemoveFeedItem();

  return useMutation<void, Error, ReportResolution>({
    mutationFn: (resolution) => resolveReports(backend, resolution),
    async onSuccess(_result, { targetPath, state }) {
      showToast(t(`queue.${state}`));
      if (state === 'kept') return;
      const { targetType, item } = parseTargetPath(targetPath);
      if (targetType !== 'comment') await removeFeedItem(item);
      void queryClient.invalidateQueries({ queryKey: feedKeys.all(item.type) });
    },
    onError: showError,
  });
}
