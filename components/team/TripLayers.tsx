import type { ReactElement } from 'react';

import { GuidanceLayers } from '@/components/guidance/GuidanceLayers';

import { TeamLayers } from './TeamLayers';

/** The route and the team, on a map where the leader picks a place. */
export function TripLayers(): ReactElement {
  return (
    <>
      <GuidanceLayers />
      <TeamLayers />
    </>
  );
}
