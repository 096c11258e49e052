export type ProfileParamList = Record<never, never>;
