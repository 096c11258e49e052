import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { AttachmentCapacity, AttachmentOwner } from '@/domain/media/attachmentCapacity';
import { MAX_AUDIO_DURATION_S, MAX_IMAGE_COUNT, MAX_VIDEO_DURATION_S } from '@/domain/media/limits';
import type { LocalMedia } from '@/domain/media/media';
import { usePickMedia } from '@/lib/hooks/media/usePickMedia';

import { AudioRecorderSheet } from './AudioRecorderSheet';

const LIMITS = {
  imageCount: MAX_IMAGE_COUNT,
  minutes: MAX_AUDIO_DURATION_S / 60,
  seconds: MAX_VIDEO_DURATION_S,
};

interface AddMediaSheetProps {
  isOpen: boolean;
  owner: AttachmentOwner;
  capacity: AttachmentCapacity;
  /** `selection` is pending while the picker is open and while the images are resized. */
  onSelect: (selection: Promise<LocalMedia[]>) => void;
  onClose: () => void;
}

/** Offers the kinds of media that `capacity` allows. */
export function AddMediaSheet({
  isOpen,
  owner,
  capacity,
  onSelect,
  onClose,
}: AddMediaSheetProps): ReactElement {
  const { t } = useTranslation('media');
  const { pickImages, pickVideo } = usePickMedia();
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  const maxCount = capacity.imageCount;

  const actions: SheetAction[] = [];
  if (maxCount > 0) {
    actions.push(
      {
        title: t('choosePhotos'),
        icon: 'image-multiple-outline',
        onPress: () => onSelect(pickImages({ source: 'library', maxCount })),
      },
      {
        title: t('takePhoto'),
        icon: 'camera-outline',
        onPress: () => onSelect(pickImages({ source: 'camera', maxCount: 1 })),
      },
    );
  }
  if (capacity.canAddVideo) {
    actions.push(
      { title: t('chooseVideo'), icon: 'filmstrip', onPress: () => onSelect(pickVideo('library')) },
      { title: t('recordVideo'), icon: 'video-outline', onPress: () => onSelect(pickVideo('camera')) },
    );
  }
  if (capacity.canAddAudio) {
    actions.push({
      title: t('recordAudio'),
      icon: 'microphone-outline',
      onPress: () => setIsRecorderOpen(true),
    });
  }

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('add')}
        subtitle={t(`limits.${owner}`, LIMITS)}
        actions={actions}
      />
      <AudioRecorderSheet
        isOpen={isRecorderOpen}
        onRecorded={(media) => onSelect(Promise.resolve([media]))}
        onClose={() => setIsRecorderOpen(false)}
      />
    </>
  );
}
