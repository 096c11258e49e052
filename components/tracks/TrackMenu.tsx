import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { Track } from '@/domain/tracks/track';
import { useDeleteTrack } from '@/lib/hooks/tracks/useDeleteTrack';
import { useExportGpx } from '@/lib/hooks/tracks/useGpx';
import { useMainNavigation } from '@/navigation/useMainNavigation';

interface TrackMenuProps {
  track: Track;
  onUnpublish: () => void;
}

export function TrackMenu({ track, onUnpublish }: TrackMenuProps): ReactElement {
  const { t } = useTranslation(['tracks', 'common']);
  const navigation = useMainNavigation();
  const gpxExport = useExportGpx();
  // The editor closes first, because it would show its missing-track state during the transition.
  const deleteTrack = useDeleteTrack(track, () => navigation.goBack());
  const [isOpen, setIsOpen] = useState(false);

  const workActions: SheetAction[] = [
    {
      icon: 'eye-outline',
      title: t('publication.view'),
      onPress: () => navigation.navigate('Work', { trackId: track.id }),
    },
    { icon: 'earth-off', title: t('publication.unpublish'), onPress: onUnpublish },
  ];
  const actions: SheetAction[] = [
    ...(track.status === 'published' ? workActions : []),
    { icon: 'tray-arrow-up', title: t('editor.export'), onPress: () => gpxExport.mutate(track) },
    { icon: 'trash-can-outline', title: t('editor.delete'), isDestructive: true, onPress: deleteTrack },
  ];

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('common:actions.more')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        title={t('editor.options')}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
