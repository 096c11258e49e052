export type RoutingParamList = Record<never, never>;
