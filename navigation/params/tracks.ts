export type TracksParamList = Record<never, never>;
