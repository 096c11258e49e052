export type FriendsParamList = Record<never, never>;
