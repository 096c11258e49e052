import type { NamedCoordinate } from '@/domain/geo/coordinate';

export type SharingParamList = { Viewers: undefined };

/** What Map shows when it is opened: a place, or a friend who shares their location. */
export type MapTabParams = { center?: NamedCoordinate; friendId?: string } | undefined;
