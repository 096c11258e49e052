export type GuidanceParamList = {
  Guidance: undefined;
};
