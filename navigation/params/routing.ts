import type { RoutePlan } from '@/domain/routing/routePlan';

/** The fields of the plan that are omitted come from the settings. */
interface RoutePreviewParams extends Partial<RoutePlan> {
  destination: RoutePlan['destination'];
  /** Leads to the first via point, as for a track, instead of joining the plan where it is nearest. */
  includesAllViaPoints?: boolean;
  /** The chat for which a team trip is being planned. */
  teamChatId?: string;
}

export type RoutingParamList = {
  PlaceSearch: Pick<RoutePreviewParams, 'mode' | 'teamChatId'> | undefined;
  RoutePreview: RoutePreviewParams;
};
