export type CommunityParamList = Record<never, never>;
export type CommunityTabParams = undefined;
