import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { type AttachmentOwner, getAttachmentCapacity } from '@/domain/media/attachmentCapacity';
import type { Attachment, LocalMedia } from '@/domain/media/media';

import { AddMediaSheet } from './AddMediaSheet';
import { AddMediaTile } from './AddMediaTile';
import { ClipView } from './ClipView';
import { ImageTile } from './ImageTile';
import { MediaViewer } from './MediaViewer';
import { UploadOverlay } from './UploadOverlay';

interface AttachmentEditorProps {
  attachments: readonly Attachment[];
  variant: AttachmentOwner;
  onAdd: (media: LocalMedia[]) => void;
  /** Called once the user has confirmed. */
  onRemove: (attachment: Attachment) => void;
}

/** A grid of photos above one clip, each with the state of its upload. */
export function AttachmentEditor({
  attachments,
  variant,
  onAdd,
  onRemove,
}: AttachmentEditorProps): ReactElement {
  const { t } = useTranslation('media');
  const requestConfirmation = useConfirmation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isImporting, setIsImporting] = useState(false);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const images = attachments.filter(({ kind }) => kind === 'image');
  const clip = attachments.find(({ kind }) => kind !== 'image');
  const capacity = getAttachmentCapacity(attachments, variant);
  const canAdd = capacity.imageCount > 0 || capacity.canAddVideo;

  async function addSelection(selection: Promise<LocalMedia[]>): Promise<void> {
    setIsImporting(true);
    const media = await selection;
    if (media.length > 0) onAdd(media);
    setIsImporting(false);
  }

  async function confirmRemoval(attachment: Attachment): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`removal.title.${attachment.kind}`),
      message: t(attachment.kind === 'audio' ? 'removal.audioMessage' : 'removal.message'),
      confirmLabel: t('removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) onRemove(attachment);
  }

  return (
    <View style={styles.editor}>
      {images.length > 0 && (
        <View style={styles.grid}>
          {images.map((image, index) => (
            <View key={image.id} style={styles.cell}>
              <ImageTile
                image={image}
                position={index + 1}
                count={images.length}
                onPress={() => setViewerIndex(index)}
                onRemove={() => void confirmRemoval(image)}
              />
            </View>
          ))}
          {canAdd && (
            <View style={styles.cell}>
              <AddMediaTile
                imageCount={images.length}
                isBusy={isImporting}
                onPress={() => setIsSheetOpen(true)}
              />
            </View>
          )}
        </View>
      )}
      {images.length === 0 && canAdd && (
        <Button
          variant="tonal"
          size="medium"
          icon="plus"
          label={t('add')}
          isBusy={isImporting}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {clip && (
        <View style={styles.clipRow}>
          <View style={styles.clip}>
            <ClipView media={clip} />
            <UploadOverlay mediaId={clip.id} isInline />
          </View>
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            size={36}
            label={clip.kind === 'audio' ? t('removeAudio') : t('removeVideo')}
            onPress={() => void confirmRemoval(clip)}
          />
        </View>
      )}
      <AddMediaSheet
        isOpen={isSheetOpen}
        owner={variant}
        capacity={capacity}
        onSelect={(selection) => void addSelection(selection)}
        onClose={() => setIsSheetOpen(false)}
      />
      <MediaViewer images={images} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // In a narrower cell, the touch target of the remove button would cover the centre of the photo.
  cell: { width: '33.33%', padding: spacing.xs },
  clipRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  clip: { flex: 1, gap: spacing.xs },
});
