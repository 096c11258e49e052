export type GuidanceParamList = Record<never, never>;
