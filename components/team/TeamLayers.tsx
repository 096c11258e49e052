import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapCamera } from '@/components/map/MapCamera';
import { PeopleMarkers, type PersonMarker } from '@/components/map/PeopleMarkers';
import { type PlaceMarker, PlaceMarkers } from '@/components/map/PlaceMarkers';
import { getIdentityColor } from '@/constants/colors';
import { getInitial } from '@/domain/users/userProfile';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';
import { useTeam, useTeamRoster } from '@/lib/hooks/team/useTeam';
import { formatMarkerName } from '@/lib/i18n/markerName';
import { formatMarkerLabel } from '@/lib/i18n/teamMembers';

/** The map layers of the current team: the other members and the regroup stop. */
export function TeamLayers(): ReactElement {
  return (
    <>
      <TeammateMarkers />
      <RegroupMarker />
    </>
  );
}

function TeammateMarkers(): ReactElement {
  const roster = useTeamRoster();
  // The roster's order changes with each overtaking, and that of the markers has to be stable.
  const profiles = useUserProfiles(roster.flatMap(({ userId, isSelf }) => (isSelf ? [] : userId)).sort());

  const people = useMemo(
    () =>
      profiles.flatMap(({ id, nickname }): PersonMarker | [] => {
        const member = roster.find(({ userId }) => userId === id);
        if (!member?.position) return [];
        return {
          id,
          coordinate: member.position,
          initial: getInitial(nickname),
          color: getIdentityColor(id),
          label: formatMarkerLabel(member, formatMarkerName(nickname)),
          isLeader: member.isLeader,
          isDimmed: member.status === 'offline',
        };
      }),
    [profiles, roster],
  );
  return <PeopleMarkers people={people} />;
}

function RegroupMarker(): ReactElement | null {
  const { t } = useTranslation('team');
  const stop = useTeam((state) => state.session?.regroupStop);
  const places = useMemo(
    (): PlaceMarker[] =>
      stop ? [{ id: stop.id, coordinate: stop, kind: 'regroup', label: t('regroup.marker') }] : [],
    [stop, t],
  );
  return stop ? <PlaceMarkers places={places} /> : null;
}

/** Fits every member and the regroup stop. */
export function TeamCamera({ bottomInset }: { bottomInset: number }): ReactElement {
  const positions = useTeamRoster().flatMap(({ position }) => position ?? []);
  const stop = useTeam((state) => state.session?.regroupStop);
  const coordinates = stop ? [...positions, stop] : positions;
  return <MapCamera camera={{ mode: 'fit', coordinates, bottomInset }} />;
}
