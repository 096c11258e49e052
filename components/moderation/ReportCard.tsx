import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FeedCardFrame } from '@/components/community/FeedCardFrame';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { getElementAt } from '@/domain/array';
import { parseTargetPath, REPORT_REASONS, type ReportGroup } from '@/domain/community/report';
import { useOpenItem } from '@/lib/hooks/community/useOpenItem';
import { useResolveReports } from '@/lib/hooks/community/useReports';

import { ReportedContentView } from './ReportedContentView';

const DECISIONS = [
  { state: 'kept', labelKey: 'queue.keep', variant: 'tonal', icon: 'check' },
  { state: 'hidden', labelKey: 'queue.hide', variant: 'danger', icon: 'eye-off-outline' },
] as const;

export function ReportCard({
  group: { targetPath, reports, versions },
}: {
  group: ReportGroup;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const requestConfirmation = useConfirmation();
  const resolution = useResolveReports();
  const { targetType, item } = parseTargetPath(targetPath);
  const { openItem, openComments } = useOpenItem(item);
  const { title, body } = getElementAt(versions, 0);

  async function resolveGroup(state: 'hidden' | 'kept'): Promise<void> {
    const isConfirmed =
      state === 'kept' ||
      (await requestConfirmation({
        icon: 'eye-off-outline',
        title: t('queue.confirmHide.title'),
        message: t('queue.confirmHide.message'),
        confirmLabel: t('queue.confirmHide.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) resolution.mutate({ targetPath, state });
  }

  return (
    <FeedCardFrame>
      <View style={styles.header}>
        <Text role="heading" variant="rowTitle" style={styles.summary}>
          {t('queue.summary', { type: t(`queue.types.${targetType}`), count: reports.length })}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('queue.open')}
          accessibilityLabel={t('queue.actionOnItem', { action: t('queue.open'), item: title ?? body })}
          onPress={targetType === 'comment' ? openComments : openItem}
        />
      </View>
      <View style={styles.reasons}>
        {REPORT_REASONS.map((reason) => {
          const count = reports.filter((report) => report.reason === reason).length;
          const label = t('queue.reason', { reason: t(`reasons.${reason}`), count });
          return count > 0 && <StatusChip key={reason} tone="warning" icon="flag" label={label} />;
        })}
      </View>
      {versions.map((content, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant="caption" color="onSurfaceVariant">
              {t('queue.laterVersion')}
            </Text>
          )}
          <ReportedContentView content={content} />
        </Fragment>
      ))}
      <ButtonRow>
        {DECISIONS.map(({ state, labelKey, variant, icon }) => (
          <Button
            key={state}
            variant={variant}
            size="medium"
            icon={icon}
            label={t(labelKey)}
            accessibilityLabel={t('queue.actionOnItem', { action: t(labelKey), item: title ?? body })}
            isBusy={resolution.isPending && resolution.variables.state === state}
            isDisabled={resolution.isPending && resolution.variables.state !== state}
            onPress={() => void resolveGroup(state)}
          />
        ))}
      </ButtonRow>
    </FeedCardFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
    marginRight: -spacing.md,
  },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  summary: { flex: 1 },
});
