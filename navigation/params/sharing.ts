export type SharingParamList = Record<never, never>;
export type MapTabParams = undefined;
