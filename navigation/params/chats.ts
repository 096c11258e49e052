export type ChatsParamList = {
  Chat: { chatId: string };
  NewGroup: undefined;
  GroupDetails: { chatId: string };
  AddGroupMembers: { chatId: string };
};
