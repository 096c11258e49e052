import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import type { IconName } from '@/constants/icons';
import { REPORT_REASONS, type ReportReason } from '@/domain/community/report';
import { useSendReport } from '@/lib/hooks/community/useReports';

const REASON_ICONS: Record<ReportReason, IconName> = {
  spam: 'bullhorn-outline',
  harassment: 'account-alert-outline',
  dangerous: 'speedometer',
  inappropriate: 'eye-off-outline',
  privacy: 'lock-outline',
  other: 'flag-outline',
};

interface ReportSheetProps {
  /** Null closes the sheet. */
  targetPath: string | null;
  onClose: () => void;
}

export function ReportSheet({ targetPath, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const sendReport = useSendReport();
  return (
    <ActionSheet
      isOpen={targetPath !== null}
      onClose={onClose}
      title={t('report.title')}
      subtitle={t('report.subtitle')}
      actions={REPORT_REASONS.map((reason) => ({
        title: t(`reasons.${reason}`),
        icon: REASON_ICONS[reason],
        onPress: () => targetPath !== null && sendReport({ targetPath, reason }),
      }))}
    />
  );
}
