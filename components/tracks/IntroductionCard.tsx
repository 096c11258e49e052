import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { AttachmentEditor } from '@/components/media/AttachmentEditor';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PressTarget } from '@/components/ui/PressTarget';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/useFontScale';
import { spacing } from '@/constants/theme';
import type { Attachment, LocalMedia } from '@/domain/media/media';
import { useHasFailedUpload } from '@/lib/hooks/tracks/useTrack';
import { formatAttachments } from '@/lib/i18n/trackTexts';

const EXPANDED_LINE_COUNT = 6;

interface IntroductionCardProps extends Pick<
  PressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  /** The accessibility label of the card's header. */
  label: string;
  text: string;
  media: Attachment[];
  isHiddenFromOthers?: boolean;
  isExpanded: boolean;
  leading: ReactNode;
  trailing?: ReactNode;
  editAction: { label: string; onPress: () => void };
  /** Further buttons of the expanded card. */
  children?: ReactNode;
  onToggle: () => void;
  onAddMedia: (media: LocalMedia[]) => void;
  onRemoveMedia: (mediaId: string) => void;
}

/** The text and media of a track or a place: a summary that expands into an editor. */
export function IntroductionCard({
  title,
  label,
  text,
  media,
  isHiddenFromOthers = false,
  isExpanded,
  leading,
  trailing,
  editAction,
  children,
  onToggle,
  onAddMedia,
  onRemoveMedia,
  ...headerProps
}: IntroductionCardProps): ReactElement {
  const { t } = useTranslation('tracks');
  const collapsedLineCount = Math.ceil(useFontScale());
  const hasFailedUpload = useHasFailedUpload(media);
  const mediaSummary = isExpanded && text !== '' ? '' : formatAttachments(media);
  const summary = [mediaSummary, text].filter(Boolean).join(' · ') || t('summary.empty');
  const states = [isHiddenFromOthers && t('places.hidden'), hasFailedUpload && t('sync.uploadFailed')];

  return (
    <Card>
      <View style={styles.header}>
        <PressTarget
          {...headerProps}
          label={[label, summary, ...states].filter(Boolean).join(', ')}
          aria-expanded={isExpanded}
          feedback="card"
          onPress={onToggle}
          style={styles.toggle}
        >
          {leading}
          <View style={styles.texts}>
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text
              variant="secondary"
              color="onSurfaceVariant"
              numberOfLines={isExpanded ? EXPANDED_LINE_COUNT : collapsedLineCount}
            >
              {summary}
            </Text>
            {(isHiddenFromOthers || hasFailedUpload) && (
              <View style={styles.chips}>
                {isHiddenFromOthers && <StatusChip icon="eye-off-outline" label={t('places.hidden')} />}
                {hasFailedUpload && (
                  <StatusChip tone="error" icon="alert-circle-outline" label={t('sync.uploadFailed')} />
                )}
              </View>
            )}
          </View>
        </PressTarget>
        {trailing}
      </View>
      {isExpanded && (
        <View style={styles.editor}>
          <AttachmentEditor
            variant="track"
            attachments={media}
            onAdd={onAddMedia}
            onRemove={({ id }) => onRemoveMedia(id)}
          />
          <View style={styles.actions}>
            <Button variant="tonal" size="small" icon="pencil-outline" {...editAction} />
            {children}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  toggle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  editor: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
});
