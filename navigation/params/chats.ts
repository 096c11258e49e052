export type ChatsParamList = Record<never, never>;
