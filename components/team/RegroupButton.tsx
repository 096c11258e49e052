import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacePicker } from '@/components/routing/PlacePicker';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { getElementAt } from '@/domain/array';
import type { Coordinate } from '@/domain/geo/coordinate';
import { listRegroupCandidates } from '@/domain/team/regroup';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';
import { useSetRegroupStop } from '@/lib/hooks/team/useLeaderActions';
import { useTeamRoster } from '@/lib/hooks/team/useTeam';

import { TripLayers } from './TripLayers';

/** Lets the leader set a regroup stop, or clear the current one. */
export function RegroupButton({ hasStop }: { hasStop: boolean }): ReactElement {
  const { t } = useTranslation('team');
  const regroup = useSetRegroupStop();
  const [openView, setOpenView] = useState<'options' | 'picker' | null>(null);

  return (
    <>
      <Button
        variant="tonal"
        icon={hasStop ? 'play' : 'flag'}
        label={t(hasStop ? 'regroup.resume' : 'regroup.action')}
        isBusy={regroup.isPending}
        onPress={() => (hasStop ? regroup.mutate(null) : setOpenView('options'))}
      />
      <RegroupOptions
        isOpen={openView === 'options'}
        onSelect={regroup.mutate}
        onOpenPicker={() => setOpenView('picker')}
        onClose={() => setOpenView(null)}
      />
      <PlacePicker
        isOpen={openView === 'picker'}
        title={t('regroup.pickerTitle')}
        confirmLabel={t('regroup.confirm')}
        mapChildren={<TripLayers />}
        onSelect={regroup.mutate}
        onClose={() => setOpenView(null)}
      />
    </>
  );
}

interface RegroupOptionsProps {
  isOpen: boolean;
  onSelect: (coordinate: Coordinate) => void;
  onOpenPicker: () => void;
  onClose: () => void;
}

function RegroupOptions({ isOpen, onSelect, onOpenPicker, onClose }: RegroupOptionsProps): ReactElement {
  const { t } = useTranslation('team');
  const candidates = listRegroupCandidates(useTeamRoster());
  const profiles = useUserProfiles(candidates.map(({ userId }) => userId));

  const memberActions = candidates.map(({ isSelf, coordinate }, index): SheetAction => ({
    icon: isSelf ? 'crosshairs-gps' : 'pause-circle-outline',
    title: isSelf
      ? t('regroup.here')
      : t('regroup.atMember', { name: getElementAt(profiles, index).nickname }),
    onPress: () => onSelect(coordinate),
  }));
  return (
    <ActionSheet
      isOpen={isOpen}
      title={t('regroup.title')}
      subtitle={t('regroup.subtitle')}
      actions={[
        ...memberActions,
        { icon: 'map-search-outline', title: t('regroup.elsewhere'), onPress: onOpenPicker },
      ]}
      onClose={onClose}
    />
  );
}
